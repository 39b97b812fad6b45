import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  /** The accessible name, where `text` alone is ambiguous. It should start with `text`. */
  label?: string;
  onPress: () => void;
  colour?: string;
  className?: string;
}

export function TextButton({ text, label = text, onPress, colour, className }: Props): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} className={clsx('justify-center', className)}>
      <Text variant="captionStrong" colour={colour} className="underline">
        {text}
      </Text>
    </Touchable>
  );
}
