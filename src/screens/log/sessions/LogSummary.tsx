import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { countCompletions } from '@/rules/progress';
import {
  selectCycleNumber,
  selectCyclePosition,
  selectCycleProgress,
} from '@/store/selectors/progress';
import { selectPersonalBests } from '@/store/selectors/weights';
import { SESSIONS_PER_CYCLE, SESSIONS_PER_WEEK } from '@/types/plan';

export function LogSummary(): ReactNode {
  const cycleNumber = useAppSelector(selectCycleNumber);
  const { week } = useAppSelector(selectCyclePosition);
  const progress = useAppSelector(selectCycleProgress);
  const personalBests = useAppSelector(selectPersonalBests);
  const weekCount = countCompletions(progress, week);
  const statistics = [
    { label: `Week ${week}`, value: `${weekCount}/${SESSIONS_PER_WEEK}` },
    { label: `Cycle ${cycleNumber}`, value: `${progress.size}/${SESSIONS_PER_CYCLE}` },
    { label: 'New bests', value: personalBests.length },
  ];

  return (
    <View className="flex-row flex-wrap gap-px overflow-hidden rounded-2xl border border-border bg-border">
      {statistics.map(({ label, value }) => (
        <View key={label} accessible className="grow basis-[5.5rem] items-center bg-card py-3">
          <Text variant="label" tone="quiet">
            {label}
          </Text>
          <Text variant="figureLarge">{value}</Text>
        </View>
      ))}
    </View>
  );
}
