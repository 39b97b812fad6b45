import { rem } from 'nativewind';
import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';

const BASE_REM_SIZE = 16;

/** Makes `rem` lengths grow with the system's text size, so that rows wrap as their text grows. */
export function useScaledRem(): void {
  const { fontScale } = useWindowDimensions();
  useLayoutEffect(() => rem.set(BASE_REM_SIZE * fontScale), [fontScale]);
}
