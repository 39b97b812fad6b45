import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PictureOptions } from '@/device/sharing/PictureOptions';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { InlineMessage } from '../InlineMessage';
import { PictureExport } from './PictureExport';
import { Sheet } from './Sheet';

const SHEET_PADDING = 16;
const MAX_PREVIEW_WIDTH = 400;
/** The share of the window's height that the preview may take. */
const PREVIEW_HEIGHT_FRACTIONS = { alone: 0.72, withContent: 0.53 };
const FAILURE_MESSAGE = 'Couldn’t share the picture. Nothing you saved has changed. Try again.';

interface Props extends PictureOptions {
  /** The accessible name of the sheet. */
  title: string;
  /** What the card says, for a screen reader. */
  cardLabel: string;
  /**
   * Draws the card so that it fills its parent. Give every length in picture pixels multiplied by
   * `scale`, and use `CardText` for text.
   */
  renderCard: (scale: number) => ReactNode;
  /** Called for a swipe down, a tap outside, Android's back button and the Escape key. */
  onClose: () => void;
  /** Called for the Done button. The default is `onClose`. */
  onDone?: () => void;
  /** Shown below the card, and left out of the picture. */
  children?: ReactNode;
}

/** Previews a card and shares it as a PNG. Open for as long as it is mounted. */
export function ShareSheet({
  title,
  cardLabel,
  fileName,
  size,
  renderCard,
  onClose,
  onDone = onClose,
  children,
}: Props): ReactNode {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const maxWidth = Math.min(windowSize.width - 2 * SHEET_PADDING, MAX_PREVIEW_WIDTH);
  const maxHeight =
    windowSize.height * PREVIEW_HEIGHT_FRACTIONS[children ? 'withContent' : 'alone'];
  const scale = Math.min(maxWidth / size.width, maxHeight / size.height);

  const footer = (
    <View className="gap-2 px-4 pt-3" style={{ paddingBottom: insets.bottom + SHEET_PADDING }}>
      <InlineMessage message={status === 'failed' ? FAILURE_MESSAGE : null} />
      <ButtonRow>
        <Button label="Done" variant="secondary" onPress={onDone} />
        <Button
          label="Share"
          icon={status === 'sharing' ? 'loader' : 'share'}
          onPress={() => setStatus('sharing')}
        />
      </ButtonRow>
      {status === 'sharing' && (
        <PictureExport
          fileName={fileName}
          size={size}
          renderCard={renderCard}
          onShared={() => setStatus('idle')}
          onFailed={() => setStatus('failed')}
        />
      )}
    </View>
  );

  return (
    <Sheet label={title} footer={footer} onClose={onClose}>
      <View className="gap-3 px-4">
        <View
          accessible
          role="img"
          aria-label={cardLabel}
          className="self-center overflow-hidden rounded-[20px]"
          style={{ width: size.width * scale, height: size.height * scale }}
        >
          {renderCard(scale)}
        </View>
        {children}
      </View>
    </Sheet>
  );
}
