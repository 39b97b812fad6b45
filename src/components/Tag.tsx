import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/useColours';

import { Text } from './Text';

interface Props {
  text: string;
  /** A block's accent colour. Without one the tag is neutral. */
  colour?: string;
}

export function Tag({ text, colour }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View className="rounded-full px-2 py-0.5" style={{ backgroundColor: colour ?? palette.field }}>
      <Text variant="tag" tone={colour ? 'inverse' : 'secondary'}>
        {text}
      </Text>
    </View>
  );
}
