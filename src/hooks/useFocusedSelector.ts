import { useIsFocused } from 'expo-router';

import type { RootState } from '@/store/types';

import { useAppSelector } from './store';

/** Holds its value while the screen is covered, so that a change animates when it can be seen. */
export function useFocusedSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, (previous, next) => !isFocused || previous === next);
}
