import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBlockColours } from '@/hooks/useColours';
import type { BlockProgress } from '@/rules/progress';

import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface Props {
  progress: BlockProgress;
}

export function CycleBarPart({ progress: { block, percent } }: Props): ReactNode {
  const { accent, tint } = useBlockColours(block);
  return (
    <View className="gap-1.5">
      <ProgressBar fraction={percent / 100} colour={accent} trackColour={tint} size="thick" />
      <Text variant="tag" colour={accent} fixedSize={11}>
        {block.name}
      </Text>
    </View>
  );
}
