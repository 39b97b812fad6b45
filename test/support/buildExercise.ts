import { getMovement } from '@/data/movements';
import type { Exercise } from '@/types/programme';

export function buildExercise(movementId: string, dose: Partial<Exercise> = {}): Exercise {
  return {
    ...getMovement(movementId),
    sets: 1,
    reps: null,
    distanceM: null,
    durationSec: null,
    restSec: 0,
    loadPercent: null,
    effort: null,
    ...dose,
  };
}
