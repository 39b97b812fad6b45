import { useWindowDimensions } from 'react-native';

/** Scales `width` with the system's text size. On a phone, a length in rem does not scale. */
export function useTextScaledWidth(width: number): number {
  return width * useWindowDimensions().fontScale;
}
