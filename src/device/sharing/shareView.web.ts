import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { PictureOptions } from './PictureOptions';

/** Downloads a PNG of `view`, because expo-sharing can share only links in a browser. */
export async function shareView(view: View, { fileName, size }: PictureOptions): Promise<void> {
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri', ...size });
  link.download = `${fileName}.png`;
  link.click();
}
