import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Section } from '@/components/Section';
import { useAppSelector } from '@/hooks/store';
import { getMonthHeading } from '@/rules/log/entryText';
import { selectLogEntries } from '@/store/selectors/log';
import { selectPlan } from '@/store/selectors/stored';

import { LogEmptyState } from '../LogEmptyState';
import { LogEntryCard } from './LogEntryCard';
import { LogSummary } from './LogSummary';

export function SessionsView(): ReactNode {
  const entries = useAppSelector(selectLogEntries);
  const { units } = useAppSelector(selectPlan);

  if (entries.length === 0) {
    return (
      <LogEmptyState
        icon="book-open"
        title="No sessions completed yet."
        message="Each session you complete is kept here, with its weights and your note."
      />
    );
  }
  return (
    <FlatList
      data={entries}
      keyExtractor={({ completion }) => completion.id}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={5}
      contentContainerClassName="px-4 pb-6"
      ListHeaderComponent={LogSummary}
      renderItem={({ item: entry, index }) => {
        const heading = getMonthHeading(entry.completion, entries[index - 1]?.completion);
        return (
          <View className="gap-3 pt-3">
            {heading !== null && <Section title={heading} />}
            <LogEntryCard entry={entry} units={units} />
          </View>
        );
      }}
    />
  );
}
