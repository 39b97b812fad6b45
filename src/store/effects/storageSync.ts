import { launchApp, loadCollections } from '../thunks/loading';
import type { EffectThunk } from '../types';

/** Loads storage at launch, and again whenever another writer changes it. */
export function startStorageSync(): EffectThunk {
  return (dispatch, _getState, { storage }) => {
    void dispatch(launchApp());
    return storage.subscribeToExternalWrites(() => void dispatch(loadCollections()));
  };
}
