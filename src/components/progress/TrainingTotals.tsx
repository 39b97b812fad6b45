import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '@/hooks/store';
import { formatKilometres } from '@/rules/session/exerciseText';
import { summariseWeeks } from '@/rules/trainingSummary';
import { formatWeight, getDisplayedGain } from '@/rules/weights/units';
import { selectLogEntries } from '@/store/selectors/log';
import { selectPlan } from '@/store/selectors/stored';
import type { Block } from '@/types/programme';

import { Text } from '../Text';

const MAX_GAIN_COUNT = 3;

interface Props {
  weeks: Block['weeks'];
  colour?: string;
}

/** Sums up a range of weeks in the current cycle. */
export function TrainingTotals({ weeks, colour }: Props): ReactNode {
  const { cycleNumber, units } = useAppSelector(selectPlan);
  const logEntries = useAppSelector(selectLogEntries);
  const summary = useMemo(
    () => summariseWeeks(logEntries, cycleNumber, weeks),
    [logEntries, cycleNumber, weeks],
  );
  const totals = [
    { label: 'Sessions', value: String(summary.sessionCount) },
    { label: 'Running', value: formatKilometres(summary.runningDistanceM) },
    { label: 'Hours', value: (summary.durationMin / 60).toFixed(1) },
  ];

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {totals.map(({ label, value }) => (
          <View key={label} accessible className="grow">
            <Text variant="figureMedium">{value}</Text>
            <Text variant="label" tone="quiet">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {summary.gains.slice(0, MAX_GAIN_COUNT).map(({ movement, fromKg, toKg }) => (
        <View
          key={movement.id}
          accessible
          className="flex-row flex-wrap items-baseline gap-x-2 border-t border-field pt-2"
        >
          <Text className="max-w-full grow">{movement.name}</Text>
          <Text variant="caption" tone="secondary">
            to {formatWeight(toKg, units)}
          </Text>
          <Text variant="figure" colour={colour}>
            +{getDisplayedGain(fromKg, toKg, units)} {units}
          </Text>
        </View>
      ))}
    </View>
  );
}
