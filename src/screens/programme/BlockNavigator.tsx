import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CycleBarPart } from '@/components/progress/CycleBarPart';
import { Touchable } from '@/components/Touchable';
import { type CycleProgress, listBlockProgress } from '@/rules/progress';
import type { Block } from '@/types/programme';

interface Props {
  progress: CycleProgress;
  onSelect: (block: Block) => void;
}

export function BlockNavigator({ progress, onSelect }: Props): ReactNode {
  return (
    <View className="flex-row gap-1">
      {listBlockProgress(progress).map((blockProgress) => {
        const { block, completedCount, totalCount } = blockProgress;
        return (
          <Touchable
            key={block.id}
            label={`Go to ${block.name}, ${completedCount} of ${totalCount} sessions`}
            onPress={() => onSelect(block)}
            className="flex-1 justify-end"
          >
            <CycleBarPart progress={blockProgress} />
          </Touchable>
        );
      })}
    </View>
  );
}
