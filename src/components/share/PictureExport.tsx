import { type ReactNode, useRef } from 'react';
import { PixelRatio, View } from 'react-native';

import type { PictureOptions } from '@/device/sharing/PictureOptions';
import { toCaptureLength } from '@/device/sharing/toCaptureLength';

import { deferredModule } from '../deferred/deferredModule';

interface Props extends PictureOptions {
  renderCard: (scale: number) => ReactNode;
  onShared: () => void;
  onFailed: () => void;
}

/**
 * Lays the card out off screen, at one device pixel per picture pixel, and shares it once. A
 * capture of the preview would have to be enlarged, and would blur.
 */
export function PictureExport({
  fileName,
  size,
  renderCard,
  onShared,
  onFailed,
}: Props): ReactNode {
  const viewRef = useRef<View>(null);
  const hasStarted = useRef(false);

  async function sharePicture(): Promise<void> {
    const view = viewRef.current;
    if (view === null || hasStarted.current) return;
    hasStarted.current = true;
    try {
      const { shareView } = await deferredModule.load();
      await shareView(view, { fileName, size });
      onShared();
    } catch {
      onFailed();
    }
  }

  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      className="absolute top-0"
      style={{
        left: -2 * size.width,
        width: toCaptureLength(size.width),
        height: toCaptureLength(size.height),
      }}
      onLayout={sharePicture}
    >
      {renderCard(1 / PixelRatio.get())}
    </View>
  );
}
