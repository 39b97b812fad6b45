import { createLogEntry } from '@test/support/createLogEntry';

import { describeGain, listCyclesWithWeights, listLiftHistories } from './weightHistory';

describe('listLiftHistories', () => {
  it('keeps the heaviest weight of a week', () => {
    const entries = [60, 75, 70].map((weightKg) => createLogEntry({}, { sled_push: weightKg }));
    expect(listLiftHistories(entries, 1)[0]?.weeks).toEqual([{ week: 1, weightKg: 75 }]);
  });

  it('orders by programme week, and leaves a gap for a week with no entry', () => {
    const entries = [2, 10, 1].map((week) => createLogEntry({ week }, { sled_push: 60 }));
    expect(listLiftHistories(entries, 1)[0]?.weeks.map(({ week }) => week)).toEqual([1, 2, 10]);
  });

  it('keeps cycles apart', () => {
    const entries = [
      createLogEntry({ cycleNumber: 2 }, { sled_push: 90 }),
      createLogEntry({ cycleNumber: 1 }, { sled_push: 60 }),
    ];
    expect(listLiftHistories(entries, 1)[0]?.weeks).toEqual([{ week: 1, weightKg: 60 }]);
  });

  it('lists stations in race order, then other lifts, then movements that are gone', () => {
    const entry = createLogEntry({}, { tyre_flip: 90, deadlift: 80, wall_balls: 6, sled_push: 60 });
    expect(listLiftHistories([entry], 1).map(({ exerciseId }) => exerciseId)).toEqual([
      'sled_push',
      'wall_balls',
      'deadlift',
      'tyre_flip',
    ]);
  });
});

describe('listCyclesWithWeights', () => {
  it('sorts numerically, and skips a cycle with no weight', () => {
    const entries = [
      createLogEntry({ cycleNumber: 10 }, { sled_push: 60 }),
      createLogEntry({ cycleNumber: 3 }),
      createLogEntry({ cycleNumber: 2 }, { sled_push: 60 }),
    ];
    expect(listCyclesWithWeights(entries)).toEqual([2, 10]);
  });
});

describe('describeGain', () => {
  it.each([
    [[60], 'kg', 'First logged in week 2'],
    [[60, 60], 'kg', 'Same as week 2'],
    [[60.1, 90, 72.3], 'kg', '+12.2 kg since week 2'],
    [[60, 55], 'kg', '−5 kg since week 2'],
    [[60, 70], 'lb', '+22 lb since week 2'],
  ] as const)('describes %j kg in %s as "%s"', (weightsKg, units, expected) => {
    const entries = weightsKg.map((weightKg, index) =>
      createLogEntry({ week: index + 2 }, { sled_push: weightKg }),
    );
    expect(describeGain(listLiftHistories(entries, 1)[0]!, units)).toBe(expected);
  });
});
