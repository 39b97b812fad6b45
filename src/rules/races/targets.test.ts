import fc from 'fast-check';

import { divisionSchema, tierSchema } from '@/types/plan';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';

import { sumValues } from '../numbers';
import { buildTargets, getRunPaceSecPerKm, type RaceTargets } from './targets';

fc.configureGlobal({ seed: 3, numRuns: 300 });

const GOAL = { format: 'full', division: 'open_m', totalSec: 5400 } as const;
const SAMPLE_SPLITS_SEC = 5510;

function listTargetsSec({ splits }: RaceTargets) {
  return splits.map(({ targetSec }) => targetSec);
}

/** Targets that equal the splits of `SAMPLE_RACE`, for a goal of `totalSec`. */
function buildUnscaledTargets(totalSec: number) {
  return buildTargets({ ...GOAL, totalSec }, { ...SAMPLE_RACE, totalSec });
}

describe.each(divisionSchema.options)('default targets for %s', (division) => {
  const goals = fc.record({
    format: fc.constantFrom(...tierSchema.options),
    division: fc.constant(division),
    totalSec: fc.oneof(fc.integer({ min: 900, max: 9100 }), fc.integer({ min: 900, max: 36_000 })),
  });

  it('add up to the goal with Transitions', () => {
    fc.assert(
      fc.property(goals, (goal) => {
        const targets = buildTargets(goal, null);
        expect(sumValues(listTargetsSec(targets)) + targets.transitionsSec).toBe(goal.totalSec);
      }),
    );
  });

  it('end the race clock on the goal', () => {
    fc.assert(
      fc.property(goals, (goal) => {
        expect(buildTargets(goal, null).splits.at(-1)?.clockSec).toBe(goal.totalSec);
      }),
    );
  });

  it('never get faster as the goal gets slower', () => {
    fc.assert(
      fc.property(goals, fc.constantFrom(1, 10, 60, 900), (goal, extraSec) => {
        const targetsSec = listTargetsSec(buildTargets(goal, null));
        const slower = buildTargets({ ...goal, totalSec: goal.totalSec + extraSec }, null);
        return listTargetsSec(slower).every((targetSec, index) => targetSec >= targetsSec[index]!);
      }),
    );
  });
});

describe('default targets', () => {
  it('spread transitions evenly over the race clock', () => {
    expect(buildTargets(GOAL, null).splits.slice(0, 3)).toMatchObject([
      { targetSec: 291, clockSec: 291, isFallback: false },
      { targetSec: 278, clockSec: 599, isFallback: false },
      { targetSec: 302, clockSec: 930, isFallback: false },
    ]);
  });

  it.each([
    ['full', 5400],
    ['half', 2700],
  ] as const)('average 5:26 per km for a %s goal of %i seconds', (format, totalSec) => {
    expect(getRunPaceSecPerKm(buildTargets({ ...GOAL, format, totalSec }, null))).toBe(326);
  });
});

describe('targets from a race', () => {
  it('scale each split by the goal over the total', () => {
    expect(listTargetsSec(buildTargets(GOAL, SAMPLE_RACE))).toEqual([
      261, 252, 288, 207, 315, 360, 315, 342, 324, 279, 315, 126, 324, 351, 360, 540,
    ]);
  });

  it('fall back to the default for a missing split, and rescale no other', () => {
    const race = { ...SAMPLE_RACE, runSplitsSec: [null, ...SAMPLE_RACE.runSplitsSec.slice(1)] };
    expect(buildTargets(GOAL, race).splits.slice(0, 2)).toMatchObject([
      { targetSec: 291, isFallback: true },
      { targetSec: 252, isFallback: false },
    ]);
  });

  it('absorb 8 seconds over the goal as rounding', () => {
    const targets = buildUnscaledTargets(SAMPLE_SPLITS_SEC - 8);
    expect(targets).toMatchObject({ transitionsSec: 0, excessSec: 0 });
    expect(targets.splits.at(-1)?.clockSec).toBe(targets.goal.totalSec);
  });

  it('report 9 seconds over the goal, and end the clock on their sum', () => {
    const targets = buildUnscaledTargets(SAMPLE_SPLITS_SEC - 9);
    expect(targets).toMatchObject({ transitionsSec: 0, excessSec: 9 });
    expect(targets.splits.at(-1)?.clockSec).toBe(SAMPLE_SPLITS_SEC);
  });
});
