import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBlockColours } from '@/hooks/useColours';
import type { Block } from '@/types/programme';

import { Text } from '../Text';

interface Props {
  block: Block;
}

/** A block's stripe of the plot, with its name above it. */
export function BlockBand({ block }: Props): ReactNode {
  const { accent, tint } = useBlockColours(block);
  return (
    <View className="flex-1">
      <View className="mx-px flex-1 rounded-md" style={{ backgroundColor: tint }} />
      <Text
        variant="tag"
        colour={accent}
        fixedSize={10.5}
        className="absolute -inset-x-1 -top-5 text-center"
      >
        {block.name}
      </Text>
    </View>
  );
}
