import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { TrainingTotals } from '@/components/progress/TrainingTotals';
import { Text } from '@/components/Text';
import { getBlockForWeek } from '@/data/blocks';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { getBlockProgress } from '@/rules/progress';
import { selectCyclePosition, selectCycleProgress } from '@/store/selectors/progress';

export function WeekDoneCard(): ReactNode {
  const { week } = useAppSelector(selectCyclePosition);
  const progress = useAppSelector(selectCycleProgress);
  const block = getBlockForWeek(week);
  const { accent, tint } = useBlockColours(block);
  const { isComplete: isBlockComplete } = getBlockProgress(progress, block);

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <View
          className="h-11 w-11 items-center justify-center rounded-full"
          style={{ backgroundColor: tint }}
        >
          <Icon name={isBlockComplete ? 'award' : 'check'} size={22} colour={accent} />
        </View>
        <View className="flex-1">
          <Text variant="heading" headingLevel={2}>
            {isBlockComplete ? `${block.name} finished` : `Week ${week} done`}
          </Text>
          <Text variant="caption" tone="secondary">
            All four sessions of this week are in. Rest is training too.
          </Text>
        </View>
      </View>
      {isBlockComplete && <TrainingTotals weeks={block.weeks} colour={accent} />}
    </Card>
  );
}
