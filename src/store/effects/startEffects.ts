import type { EffectThunk } from '../types';
import { startDateTracking } from './dateTracking';
import { startHealthSync } from './healthSync';
import { startReminderSync } from './reminderSync';
import { startStorageSync } from './storageSync';

export function startEffects(): EffectThunk {
  return (dispatch) => {
    // Storage is last, so that the other effects are listening when it loads.
    const effects = [
      startDateTracking(),
      startReminderSync(),
      startHealthSync(),
      startStorageSync(),
    ];
    const stopFunctions = effects.map((effect) => dispatch(effect));
    return () => stopFunctions.forEach((stopEffect) => stopEffect());
  };
}
