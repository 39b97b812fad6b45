import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BlockRing } from '@/components/BlockRing';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours, usePalette } from '@/hooks/useColours';
import { type BlockStatus, getBlockProgress, getBlockStatus } from '@/rules/progress';
import { selectCyclePosition, selectCycleProgress } from '@/store/selectors/progress';
import type { Block } from '@/types/programme';

const STATUS_NAMES: Record<BlockStatus, string> = {
  upcoming: 'To come',
  current: 'Current',
  finished: 'Finished',
};

interface Props {
  block: Block;
}

export function BlockHeader({ block }: Props): ReactNode {
  const progress = getBlockProgress(useAppSelector(selectCycleProgress), block);
  const status = getBlockStatus(progress, useAppSelector(selectCyclePosition));
  const { accent, tint } = useBlockColours(block);
  const palette = usePalette();

  return (
    <View
      className="flex-row flex-wrap items-center gap-3 rounded-2xl px-4 py-3"
      style={{ backgroundColor: tint }}
    >
      <View className="max-w-full grow basis-[8rem]">
        <Text variant="label" colour={accent}>
          Weeks {block.weeks.join('–')} · {STATUS_NAMES[status]}
        </Text>
        <Text variant="title" colour={accent} headingLevel={2}>
          {block.name}
        </Text>
        <Text variant="caption" colour={accent}>
          {block.purpose}
        </Text>
      </View>
      <BlockRing progress={progress} size="small" colour={accent} trackColour={palette.thumb} />
    </View>
  );
}
