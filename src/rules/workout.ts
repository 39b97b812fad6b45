import dayjs from 'dayjs';

import type { Completion } from '@/types/completion';

export interface Workout {
  /** The app's own id for the workout, known before the health store assigns a sample id. */
  syncId: string;
  start: Date;
  end: Date;
  type: 'functionalStrength';
}

/**
 * Identifies the position in the plan and not the completion, so that completing a session again
 * replaces a workout that an interrupted undo left behind.
 */
export function getWorkoutSyncId(
  planId: string,
  { cycleNumber, week, dayIndex }: Completion,
): string {
  return `${planId}/${cycleNumber}/${week}/${dayIndex}`;
}

export function buildWorkout(planId: string, completion: Completion): Workout {
  const end = dayjs(completion.completedAt);
  return {
    syncId: getWorkoutSyncId(planId, completion),
    start: end.subtract(completion.durationMin, 'minute').toDate(),
    end: end.toDate(),
    type: 'functionalStrength',
  };
}
