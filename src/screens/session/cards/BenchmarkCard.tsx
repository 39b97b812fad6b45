import type { ReactNode } from 'react';

import { BlockCallout } from '@/components/progress/BlockCallout';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { formatDate } from '@/rules/dateFormats';
import { findPreviousBenchmark } from '@/rules/session/benchmark';
import { selectLogEntries } from '@/store/selectors/log';

import { useSessionContext } from '../SessionContext';

export function BenchmarkCard(): ReactNode {
  const { block, template, plan } = useSessionContext();
  const logEntries = useAppSelector(selectLogEntries);
  const previous = findPreviousBenchmark(logEntries, template, plan.cycleNumber)?.completion;

  if (!previous) {
    return (
      <BlockCallout block={block} title="Benchmark">
        <Text>
          The same course and loads come in weeks 1, 6 and 10. Put your time in the note, and it
          shows here next time.
        </Text>
      </BlockCallout>
    );
  }
  return (
    <BlockCallout block={block} title={`Last attempt · ${formatDate(previous.date, 'medium')}`}>
      <Text>
        {previous.note.trim() || 'No result was noted. Put your time in the note this time.'}
      </Text>
    </BlockCallout>
  );
}
