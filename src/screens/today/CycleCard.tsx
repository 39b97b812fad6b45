import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { getProgressProps } from '@/components/getProgressProps';
import { CycleBarPart } from '@/components/progress/CycleBarPart';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { getCycleEndDate } from '@/rules/calendar';
import { formatDate } from '@/rules/dateFormats';
import { listBlockProgress } from '@/rules/progress';
import { selectCyclePosition, selectCycleProgress } from '@/store/selectors/progress';
import { selectPlan } from '@/store/selectors/stored';
import { SESSIONS_PER_CYCLE } from '@/types/plan';

export function CycleCard(): ReactNode {
  const { cycleNumber, startDate } = useAppSelector(selectPlan);
  const { status } = useAppSelector(selectCyclePosition);
  const progress = useAppSelector(selectCycleProgress);
  const endDate = formatDate(getCycleEndDate(startDate), 'dayAndMonth');

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" tone="quiet" headingLevel={2} className="shrink">
          Cycle {cycleNumber} · {status === 'ended' ? 'Ended' : 'Ends'} {endDate}
        </Text>
        <Text variant="figure">
          {progress.size}
          <Text variant="figure" tone="quiet">
            /{SESSIONS_PER_CYCLE}
          </Text>
        </Text>
      </View>
      <View
        {...getProgressProps('Cycle progress', progress.size, SESSIONS_PER_CYCLE)}
        className="flex-row gap-1"
      >
        {listBlockProgress(progress).map((blockProgress) => (
          <View key={blockProgress.block.id} className="flex-1">
            <CycleBarPart progress={blockProgress} />
          </View>
        ))}
      </View>
    </Card>
  );
}
