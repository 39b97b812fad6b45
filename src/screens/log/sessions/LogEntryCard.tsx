import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getBlockForWeek } from '@/data/blocks';
import { useBlockColours } from '@/hooks/useColours';
import { formatDate } from '@/rules/dateFormats';
import { TIER_NAMES } from '@/rules/labels';
import {
  describeCompletion,
  getCompletionTitle,
  getExerciseName,
  getNoteExcerpt,
} from '@/rules/log/entryText';
import type { LogEntry } from '@/rules/logEntries';
import { formatWeight } from '@/rules/weights/units';
import type { Units } from '@/types/plan';

import { DateRail } from './DateRail';

interface Props {
  entry: LogEntry;
  units: Units;
}

/** Any change to the log rebuilds every entry, but the records inside keep their identity. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.units === next.units &&
    previous.entry.completion === next.entry.completion &&
    shallowEqual(previous.entry.weights, next.entry.weights)
  );
}

export const LogEntryCard = memo(function LogEntryCard({ entry, units }: Props): ReactNode {
  const { completion } = entry;
  const colours = useBlockColours(getBlockForWeek(completion.week));
  const title = getCompletionTitle(completion);
  const details = describeCompletion(completion);
  const excerpt = getNoteExcerpt(completion.note);
  const lifts = entry.weights.map(({ id, exerciseId, weightKg }) => ({
    id,
    name: getExerciseName(exerciseId),
    weight: formatWeight(weightKg, units),
  }));
  const labelParts = [
    title,
    formatDate(completion.date, 'long'),
    details,
    `${TIER_NAMES[completion.tier]} tier`,
    ...lifts.map(({ name, weight }) => `${name} ${weight}`),
    excerpt,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/entry/${completion.id}`)}
      className="flex-row flex-wrap overflow-hidden rounded-2xl border border-border bg-card"
    >
      <DateRail date={completion.date} colours={colours} />
      {/* With large text this wraps below the rail, which then grows to the full width. */}
      <View className="max-w-full grow-[100] basis-[11rem] justify-center gap-2.5 p-3.5">
        <View className="gap-1">
          <Text variant="heading">{title}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text variant="captionStrong" colour={colours.accent} className="shrink">
              {details}
            </Text>
            <Tag text={TIER_NAMES[completion.tier]} />
          </View>
        </View>
        {lifts.length > 0 && (
          <View className="gap-1 border-t border-border pt-2.5">
            {lifts.map(({ id, name, weight }) => (
              <View key={id} className="flex-row flex-wrap justify-between gap-x-2">
                <Text variant="caption" tone="secondary" className="shrink">
                  {name}
                </Text>
                <Text variant="figureSmall">{weight}</Text>
              </View>
            ))}
          </View>
        )}
        {excerpt !== '' && (
          <View className="rounded-lg bg-page px-2.5 py-2">
            <Text variant="caption" tone="secondary">
              {excerpt}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}, arePropsEqual);
