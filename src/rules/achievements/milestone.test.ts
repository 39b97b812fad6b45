import { buildHistory } from '@dev/scenarios/buildHistory';

import { getMilestone, getProgressAtCompletion } from './milestone';

const { completions } = buildHistory({ sessionCount: 50 });

function getMilestoneOfSession(sessionNumber: number) {
  const completion = completions[sessionNumber - 1]!;
  return getMilestone(getProgressAtCompletion(completions, completion), completion);
}

describe('getProgressAtCompletion', () => {
  it('leaves out later completions', () => {
    expect(getProgressAtCompletion(completions, completions[16]!).size).toBe(17);
  });

  it('leaves out earlier cycles', () => {
    expect(getProgressAtCompletion(completions, completions[49]!).size).toBe(2);
  });
});

describe('getMilestone', () => {
  it.each([
    [1, '3 to go in week 1'],
    [8, 'Week 2 finished'],
    [24, 'Build finished'],
    [48, 'All twelve weeks finished'],
  ])('marks session %i with "%s"', (sessionNumber, expected) => {
    expect(getMilestoneOfSession(sessionNumber).headline).toBe(expected);
  });

  it('gives the percentage of the block before and after the completion', () => {
    expect(getMilestoneOfSession(18)).toMatchObject({
      previousPercent: 42,
      blockProgress: { percent: 50 },
      detail: '6 of 12 done in Build',
    });
  });
});
