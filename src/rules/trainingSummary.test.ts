import { buildHistory } from '@dev/scenarios/buildHistory';

import { buildLogEntries } from './logEntries';
import { summariseWeeks } from './trainingSummary';

/** One session for each weight, with that weight on the sled push and no other. */
function buildSledPushLog(weightsKg: number[]) {
  const { completions } = buildHistory({ sessionCount: weightsKg.length });
  const weightEntries = completions.map(({ id, date }, index) => ({
    id: `weight-${index}`,
    completionId: id,
    exerciseId: 'sled_push',
    weightKg: weightsKg[index]!,
    date,
  }));
  return buildLogEntries(completions, weightEntries);
}

describe('summariseWeeks', () => {
  it('adds up the sessions, minutes and running of Full week 1, warm-ups included', () => {
    expect(summariseWeeks(buildSledPushLog([90, 90, 90, 90, 90]), 1, [1, 1])).toMatchObject({
      sessionCount: 4,
      durationMin: 55 + 56 + 55 + 58,
      runningDistanceM: 600 + 5000 + 3700 + 4000,
    });
  });

  it('counts a gain from the first weight when there are no earlier weeks', () => {
    expect(summariseWeeks(buildSledPushLog([90, 110, 80]), 1, [1, 1]).gains).toMatchObject([
      { fromKg: 90, toKg: 110 },
    ]);
  });

  it('counts a gain from the best weight of the earlier weeks', () => {
    const logEntries = buildSledPushLog([90, 110, 90, 90, 95, 120]);

    expect(summariseWeeks(logEntries, 1, [2, 2]).gains).toMatchObject([{ fromKg: 110, toKg: 120 }]);
  });

  it('lists no gain for the few grams between 335 lb and 152 kg', () => {
    expect(summariseWeeks(buildSledPushLog([151.95, 152]), 1, [1, 1]).gains).toEqual([]);
  });

  it('lists no gain for a lift that became lighter', () => {
    expect(summariseWeeks(buildSledPushLog([90, 80]), 1, [1, 1]).gains).toEqual([]);
  });
});
