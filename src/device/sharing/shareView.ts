import { shareAsync } from 'expo-sharing';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { PictureOptions } from './PictureOptions';

/** Opens the system share sheet with a PNG of `view`. Dismissing the sheet also resolves. */
export async function shareView(view: View, { fileName, size }: PictureOptions): Promise<void> {
  const uri = await captureRef(view, {
    format: 'png',
    result: 'tmpfile',
    fileName,
    // iOS reads a size as points, and by default captures every pixel of the view.
    ...(Platform.OS === 'android' && size),
  });
  await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
}
