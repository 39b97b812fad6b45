import { useRef } from 'react';

import type { SaveThunk } from '@/store/types';

import { useAppDispatch } from './store';

/** Returns a function that ignores further calls, as from a double tap, unless its save fails. */
export function useSaveOnce(onSaved: () => void): (thunk: SaveThunk) => Promise<void> {
  const dispatch = useAppDispatch();
  const hasSubmitted = useRef(false);

  return async (thunk) => {
    if (hasSubmitted.current) return;
    hasSubmitted.current = true;
    const isSaved = await dispatch(thunk);
    if (isSaved) onSaved();
    else hasSubmitted.current = false;
  };
}
