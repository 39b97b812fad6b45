import { fireEvent, screen } from 'expo-router/testing-library';
import { View } from 'react-native';

import { PictureExport } from '@/components/share/PictureExport';

import { advanceTime } from './renderApp';

export function getPictureView() {
  return screen.UNSAFE_getByType(PictureExport).findByType(View);
}

/** Jest performs no layout, and the capture waits for it. */
export async function layOutPicture() {
  fireEvent(getPictureView(), 'layout');
  await advanceTime();
}
