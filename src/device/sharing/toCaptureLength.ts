import { PixelRatio } from 'react-native';

/** The layout length of a view whose capture is `pixelCount` pixels long. */
export function toCaptureLength(pixelCount: number): number {
  return pixelCount / PixelRatio.get();
}
