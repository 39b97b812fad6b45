import { PixelRatio } from 'react-native';

/** Rounded up, because view-shot pads a fractional length with a white line. */
export function toCaptureLength(pixelCount: number): number {
  return Math.ceil(pixelCount / PixelRatio.get());
}
