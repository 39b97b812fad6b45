import type { ReactNode } from 'react';

import { ComparisonTable } from '@/components/races/ComparisonTable';
import { Section } from '@/components/Section';
import { compareWithTargets } from '@/rules/races/comparison';
import { getStopwatchTimes } from '@/rules/races/stopwatch';
import type { RaceTargets } from '@/rules/races/targets';
import type { Stopwatch } from '@/types/race';

interface Props {
  stopwatch: Stopwatch;
  targets: RaceTargets;
}

export function FinishedSplits({ stopwatch, targets }: Props): ReactNode {
  const comparisons = compareWithTargets(getStopwatchTimes(stopwatch), targets).reverse();
  return (
    <Section title="Splits against target" detail="Latest first">
      <ComparisonTable comparisons={comparisons} reference="target" />
    </Section>
  );
}
