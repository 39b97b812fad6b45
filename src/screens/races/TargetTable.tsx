import type { ReactNode } from 'react';

import { InlineMessage } from '@/components/InlineMessage';
import { SplitTable } from '@/components/races/SplitTable';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { describeExcess, describeTransitions, formatTargetPace } from '@/rules/races/raceText';
import type { RaceTargets } from '@/rules/races/targets';

import { TargetRow } from './TargetRow';

interface Props {
  targets: RaceTargets;
}

export function TargetTable({ targets }: Props): ReactNode {
  const { goal, sourceRace, splits, transitionsSec } = targets;
  return (
    <Section
      title="Split targets"
      detail={sourceRace ? 'Scaled to your goal' : 'Typical for your goal'}
    >
      <InlineMessage message={describeExcess(targets)} tone="warning" />
      <SplitTable label="Split targets" headings={['Target', 'Clock']}>
        {splits.map((split) => (
          <TargetRow
            key={split.segment.id}
            id={split.segment.id}
            targetSec={split.targetSec}
            clockSec={split.clockSec}
            pace={formatTargetPace(split, goal.format)}
            isFallback={split.isFallback}
          />
        ))}
        <TargetRow
          id="transitions"
          targetSec={transitionsSec}
          pace={describeTransitions(targets)}
        />
      </SplitTable>
      <Text variant="caption" tone="secondary">
        The clock is your race time as each segment ends, transitions included.
        {splits.some(({ isFallback }) => isFallback) &&
          ' “Default” marks a split that your race lacks, so a typical time stands in.'}
      </Text>
    </Section>
  );
}
