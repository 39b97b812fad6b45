import type { Completion } from '@/types/completion';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { setTimeZone } from '@test/support/timeZones';

import { buildWorkout, getWorkoutSyncId } from './workout';

function buildCompletion(fields: Partial<Completion> = {}): Completion {
  return { ...buildHistory({ sessionCount: 1 }).completions[0]!, durationMin: 55, ...fields };
}

describe('buildWorkout', () => {
  it('starts a 55-minute session completed at 00:10 at 23:15 the day before', () => {
    const completion = buildCompletion({ completedAt: '2027-01-12T00:10:00.000Z' });

    expect(buildWorkout('plan', completion)).toMatchObject({
      start: new Date('2027-01-11T23:15Z'),
      end: new Date('2027-01-12T00:10Z'),
      type: 'functionalStrength',
    });
  });

  it('keeps its duration across a clock change', () => {
    setTimeZone('Europe/London');
    const completion = buildCompletion({ completedAt: '2027-03-28T01:10:00.000Z' });

    expect(buildWorkout('plan', completion).start).toEqual(new Date('2027-03-28T00:15Z'));
  });
});

describe('getWorkoutSyncId', () => {
  const syncId = getWorkoutSyncId('plan', buildCompletion());

  it('is the same when a session is completed again, on either tier', () => {
    expect(getWorkoutSyncId('plan', buildCompletion({ id: 'other', tier: 'half' }))).toBe(syncId);
  });

  it.each([{ cycleNumber: 2 }, { week: 2 }, { dayIndex: 2 }])('differs for %j', (fields) => {
    expect(getWorkoutSyncId('plan', buildCompletion(fields))).not.toBe(syncId);
  });

  it('differs for a new plan, so that workouts from before deleting all data are kept', () => {
    expect(getWorkoutSyncId('new-plan', buildCompletion())).not.toBe(syncId);
  });
});
