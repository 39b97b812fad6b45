import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useBlockColours } from '@/hooks/useColours';
import type { Block } from '@/types/programme';

interface Props {
  block: Block;
}

export function BlockPathStep({ block }: Props): ReactNode {
  const { solid, accent } = useBlockColours(block);
  return (
    <View className="flex-row gap-3.5">
      <View className="w-14 items-center">
        <View
          className="h-9 w-14 items-center justify-center rounded-full"
          style={{ backgroundColor: solid }}
        >
          <Text variant="figure" tone="white" fixedSize={13}>
            {block.weeks.join('–')}
          </Text>
        </View>
        <View className="w-1 grow" style={{ backgroundColor: solid }} />
      </View>
      <View className="flex-1 pb-3.5">
        <Text variant="heading" colour={accent}>
          {block.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {block.purpose}
        </Text>
      </View>
    </View>
  );
}
