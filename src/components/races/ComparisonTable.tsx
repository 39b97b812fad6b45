import type { ReactNode } from 'react';

import { formatDuration } from '@/rules/durationFormats';
import type { SplitComparison } from '@/rules/races/comparison';
import { describeDifference, formatDifference } from '@/rules/races/raceText';
import { getTimeName } from '@/rules/races/segments';

import { Text } from '../Text';
import { BarLegend } from './BarLegend';
import { DifferenceBar } from './DifferenceBar';
import { SplitLabel } from './SplitLabel';
import { SplitRow } from './SplitRow';
import { FIGURE_COLUMN_CLASSES, SplitTable } from './SplitTable';

/** Keeps a difference of a few seconds from filling its bar in an evenly paced race. */
const MIN_BAR_RANGE_SEC = 60;

interface Props {
  comparisons: readonly SplitComparison[];
  /** What the splits are compared with, such as "typical". */
  reference: string;
}

export function ComparisonTable({ comparisons, reference }: Props): ReactNode {
  const barRangeSec = Math.max(
    MIN_BAR_RANGE_SEC,
    ...comparisons.map(({ differenceSec }) => Math.abs(differenceSec)),
  );

  return (
    <SplitTable
      label={`Splits against ${reference}`}
      headings={['Time', 'Gap']}
      legend={<BarLegend />}
    >
      {comparisons.map(({ id, splitSec, differenceSec }) => (
        <SplitRow
          key={id}
          label={`${getTimeName(id)}, ${formatDuration(splitSec)}, ${describeDifference(differenceSec, reference)}`}
        >
          <SplitLabel id={id} />
          <Text variant="figure" className={FIGURE_COLUMN_CLASSES}>
            {formatDuration(splitSec)}
          </Text>
          <Text
            variant="figureSmall"
            tone={differenceSec > 0 ? 'ink' : 'quiet'}
            className={FIGURE_COLUMN_CLASSES}
          >
            {formatDifference(differenceSec)}
          </Text>
          <DifferenceBar fraction={differenceSec / barRangeSec} />
        </SplitRow>
      ))}
    </SplitTable>
  );
}
