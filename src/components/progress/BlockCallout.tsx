import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBlockColours } from '@/hooks/useColours';
import type { Block } from '@/types/programme';

import { Text } from '../Text';

interface Props {
  block: Block;
  title: string;
  children: ReactNode;
}

export function BlockCallout({ block, title, children }: Props): ReactNode {
  const { accent, tint } = useBlockColours(block);
  return (
    <View className="gap-1.5 rounded-2xl p-4" style={{ backgroundColor: tint }}>
      <Text variant="label" colour={accent} headingLevel={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
