import type { UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import type { Collections } from '@/types/collections';

import { subscribeToActions } from './subscribeToActions';
import { appLaunched, completionUndone, sessionCompleted } from '../events';
import { selectCollections } from '../selectors/stored';
import { healthStoreDetected } from '../slices/device';
import { actionCommitted } from '../slices/stored';
import { verifyHealthSync } from '../thunks/healthPermission';
import { removeWorkout, retryWorkout, writeWorkout } from '../thunks/workouts';
import type { AppThunk, EffectThunk } from '../types';

type HealthTask = AppThunk<Promise<unknown>>;

/** The tasks that follow from `action`, given the collections before its commit. */
function listHealthTasks(action: UnknownAction, { plan, completions }: Collections): HealthTask[] {
  if (plan === null) return [];
  if (sessionCompleted.match(action)) {
    const { completion } = action.payload;
    return completion.healthWritePending ? [writeWorkout(plan.id, completion)] : [];
  }
  if (completionUndone.match(action)) {
    const completion = completions.find(({ id }) => id === action.payload.completionId);
    return completion ? [removeWorkout(plan.id, completion)] : [];
  }
  if (appLaunched.match(action)) {
    const pending = completions.filter(({ healthWritePending }) => healthWritePending);
    return [verifyHealthSync(), ...pending.map((completion) => retryWorkout(plan.id, completion))];
  }
  return [];
}

/**
 * Mirrors completions to the health store. A task starts after its commit, so it cannot delay
 * Complete, and tasks run in order, so an undo waits for the write that is in flight.
 */
export function startHealthSync(): EffectThunk {
  return (dispatch, _getState, { health, clock }) => {
    const mutex = new Mutex();

    function queueTask(task: HealthTask): void {
      void mutex.runExclusive(() => dispatch(task));
    }

    if (health.isPlatformSupported) dispatch(healthStoreDetected(health.name));
    const unsubscribeFromActions = dispatch(
      subscribeToActions((action, previousState) => {
        if (!actionCommitted.match(action)) return;
        listHealthTasks(action.payload.action, selectCollections(previousState)).forEach(queueTask);
      }),
    );
    const unsubscribeFromResume = clock.subscribeToResume(() => queueTask(verifyHealthSync()));
    return () => {
      unsubscribeFromActions();
      unsubscribeFromResume();
    };
  };
}
