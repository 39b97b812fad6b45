import { type ReactNode, useState } from 'react';

import { ComparisonTable } from '@/components/races/ComparisonTable';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { compareTimes, type SplitComparison } from '@/rules/races/comparison';
import { getRaceTimes } from '@/rules/races/segments';
import type { RaceResult } from '@/types/race';

const REFERENCE_OPTIONS = [
  { value: 'typical', label: 'Typical' },
  { value: 'previous', label: 'Previous' },
] as const;

interface Props {
  race: RaceResult;
  previousRace: RaceResult | null;
  typicalComparisons: readonly SplitComparison[];
}

export function SplitComparisons({ race, previousRace, typicalComparisons }: Props): ReactNode {
  const [reference, setReference] = useState<'typical' | 'previous'>('typical');
  const changes = previousRace ? compareTimes(getRaceTimes(race), getRaceTimes(previousRace)) : [];
  const hasChanges = changes.length > 0;
  const table =
    hasChanges && reference === 'previous'
      ? { reference: 'your previous race', comparisons: changes }
      : { reference: 'typical', comparisons: typicalComparisons };

  return (
    <Section title={`Splits against ${table.reference}`}>
      {hasChanges && (
        <SegmentedControl
          role="tab"
          label="Compare with"
          options={REFERENCE_OPTIONS}
          value={reference}
          onChange={setReference}
        />
      )}
      <ComparisonTable {...table} />
    </Section>
  );
}
