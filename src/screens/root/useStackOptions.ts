import type { NativeStackNavigationOptions } from 'expo-router';

import { usePalette } from '@/hooks/useColours';

export function useStackOptions(): NativeStackNavigationOptions {
  const palette = usePalette();
  return { headerShown: false, contentStyle: { backgroundColor: palette.page } };
}
