import type { EffectThunk } from '../types';
import { startDateTracking } from './dateTracking';
import { startStorageSync } from './storageSync';

export function startEffects(): EffectThunk {
  return (dispatch) => {
    const stopFunctions = [startDateTracking(), startStorageSync()].map((effect) =>
      dispatch(effect),
    );
    return () => stopFunctions.forEach((stopEffect) => stopEffect());
  };
}
