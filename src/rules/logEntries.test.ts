import { buildHistory } from '@dev/scenarios/buildHistory';

import { buildLogEntries, getLatestWeights } from './logEntries';

const { completions } = buildHistory({ sessionCount: 49 });

function createSledPushEntry(sessionIndex: number, weightKg: number) {
  const { id, date } = completions[sessionIndex]!;
  return {
    id: `weight-${sessionIndex}`,
    completionId: id,
    exerciseId: 'sled_push',
    weightKg,
    date,
  };
}

describe('buildLogEntries', () => {
  it('lists the newest completion first', () => {
    expect(buildLogEntries(completions, [])[0]?.completion).toBe(completions.at(-1));
  });
});

describe('getLatestWeights', () => {
  it('carries a weight over from an earlier cycle', () => {
    const logEntries = buildLogEntries(completions, [createSledPushEntry(40, 150)]);

    expect(getLatestWeights(logEntries).get('sled_push')?.weightKg).toBe(150);
  });

  it('ignores a weight that was added later to an older session', () => {
    const logEntries = buildLogEntries(completions, [
      createSledPushEntry(5, 100),
      createSledPushEntry(0, 60),
    ]);

    expect(getLatestWeights(logEntries).get('sled_push')?.weightKg).toBe(100);
  });
});
