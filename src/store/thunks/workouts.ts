import type { HealthStore, WorkoutReference } from '@/device/health/HealthStore';
import { buildWorkout, getWorkoutSyncId } from '@/rules/workout';
import { describeFailedRemoval, describeFailedRetry } from '@/rules/workoutSyncText';
import type { Completion } from '@/types/completion';

import { selectCompletions } from '../selectors/stored';
import { healthStatusChanged } from '../slices/completions';
import type { AppThunk, SaveThunk } from '../types';
import { commitAction } from './commitAction';
import { verifyHealthSync } from './healthPermission';
import { showWarning } from './warnings';

type WriteResult = 'written' | 'skipped' | 'failed';

async function tryDeleteWorkout(
  health: HealthStore,
  reference: WorkoutReference,
): Promise<boolean> {
  try {
    if ((await health.getPermission()) !== 'granted') return false;
    await health.deleteWorkout(reference);
    return true;
  } catch {
    return false;
  }
}

function clearPendingWrite({ id }: Completion, healthSampleId: string | null): SaveThunk {
  return commitAction(healthStatusChanged({ id, healthSampleId, healthWritePending: false }));
}

/** A failure leaves `healthWritePending` unchanged. */
export function writeWorkout(
  planId: string,
  completion: Completion,
): AppThunk<Promise<WriteResult>> {
  return async (dispatch, getState, { health }) => {
    // The completion is absent after an undo, and for the second tap of a double tap.
    const isStored = selectCompletions(getState()).some(({ id }) => id === completion.id);
    if (!isStored || !(await dispatch(verifyHealthSync()))) return 'skipped';

    const workout = buildWorkout(planId, completion);
    // An interrupted write or undo may have left a workout for this session.
    await tryDeleteWorkout(health, { syncId: workout.syncId, sampleId: null });
    const sampleId = await health.saveWorkout(workout).catch(() => null);
    if (sampleId === null) return 'failed';
    await dispatch(clearPendingWrite(completion, sampleId));
    return 'written';
  };
}

export function retryWorkout(planId: string, completion: Completion): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { health }) => {
    // The flag is cleared first, so that even a retry that crashes the app runs only once.
    if (!(await dispatch(clearPendingWrite(completion, null)))) return;
    if ((await dispatch(writeWorkout(planId, completion))) === 'failed') {
      dispatch(showWarning(describeFailedRetry(completion.date, health.name)));
    }
  };
}

/** Runs without a sample id too, because an unconfirmed write may have reached the store. */
export function removeWorkout(planId: string, completion: Completion): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { health }) => {
    const syncId = getWorkoutSyncId(planId, completion);
    const sampleId = completion.healthSampleId;
    const isDeleted = await tryDeleteWorkout(health, { syncId, sampleId });
    if (!isDeleted && sampleId !== null) {
      dispatch(showWarning(describeFailedRemoval(completion.date, health.name)));
    }
  };
}
