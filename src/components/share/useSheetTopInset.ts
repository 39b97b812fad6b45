import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BACKDROP_HEIGHT = 16;

/** The space above a sheet at its tallest. */
export function useSheetTopInset(): number {
  return useSafeAreaInsets().top + MIN_BACKDROP_HEIGHT;
}
