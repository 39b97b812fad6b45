import { describeHealthProblem, type HealthProblem } from '@/rules/workoutSyncText';

import { selectCollections } from '../selectors/stored';
import type { AppThunk } from '../types';
import { saveSettings } from './settings';
import { dismissWarning, showWarning } from './warnings';

/** Requests permission and turns sync on. Resolves to the problem that kept it off, if any. */
export function enableHealthSync(): AppThunk<Promise<HealthProblem | null>> {
  return async (dispatch, _getState, { health }) => {
    const permission = await health.requestPermission().catch(() => 'unreachable' as const);
    if (permission !== 'granted') return permission;
    await dispatch(saveSettings({ healthSync: true }));
    for (const problem of ['revoked', 'notInstalled'] as const) {
      dispatch(dismissWarning(describeHealthProblem(problem, health.name)));
    }
    return null;
  };
}

/** Resolves to whether a workout may be written. If access was lost, turns sync off and says why. */
export function verifyHealthSync(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { health }) => {
    if (!selectCollections(getState()).plan?.healthSync) return false;
    const permission = await health.getPermission().catch(() => 'unreachable' as const);
    // A store that does not respond, as during its own update, has revoked nothing.
    if (permission === 'granted' || permission === 'unreachable') return true;

    await dispatch(saveSettings({ healthSync: false }));
    const problem = permission === 'denied' ? 'revoked' : permission;
    dispatch(showWarning(describeHealthProblem(problem, health.name)));
    return false;
  };
}

export function openHealthSettings(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { health }) =>
    health.openSettings().catch(() => dispatch(showWarning(`Couldn’t open ${health.name}.`)));
}
