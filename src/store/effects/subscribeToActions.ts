import { addListener, removeListener, type UnknownAction } from '@reduxjs/toolkit';

import type { EffectThunk, RootState } from '../types';

type ActionListener = (action: UnknownAction, previousState: RootState) => void;

/** Calls `listener` after the store has reduced each action. */
export function subscribeToActions(listener: ActionListener): EffectThunk {
  const options = {
    predicate: () => true,
    effect: (action: UnknownAction, api: { getOriginalState(): RootState }) =>
      listener(action, api.getOriginalState()),
  };
  return (dispatch) => {
    dispatch(addListener.withTypes<RootState>()(options));
    return () => dispatch(removeListener.withTypes<RootState>()(options));
  };
}
