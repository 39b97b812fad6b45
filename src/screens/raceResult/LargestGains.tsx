import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { SplitLabel } from '@/components/races/SplitLabel';
import { SplitRow } from '@/components/races/SplitRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatDuration } from '@/rules/durationFormats';
import { DIVISION_NAMES } from '@/rules/labels';
import { listLargestGains, type SplitComparison } from '@/rules/races/comparison';
import { getTimeName } from '@/rules/races/segments';
import type { RaceResult } from '@/types/race';

const TITLE = 'Most time to gain';

interface Props {
  race: RaceResult;
  comparisons: readonly SplitComparison[];
}

export function LargestGains({ race, comparisons }: Props): ReactNode {
  const gains = listLargestGains(comparisons);
  const peers = `${DIVISION_NAMES[race.division]} who finish in ${formatDuration(race.totalSec)}`;

  return (
    <Section title={TITLE}>
      <Card variant="rows" className="pb-1">
        <Text tone="secondary" className="py-3">
          {gains.length > 0
            ? `Where you lost most to typical ${peers}.`
            : `None of these splits is slower than is typical of ${peers}.`}
        </Text>
        <View role="list" aria-label={TITLE}>
          {gains.map(({ id, differenceSec }) => (
            <SplitRow
              key={id}
              label={`${getTimeName(id)}, ${formatDuration(differenceSec)} to gain`}
            >
              <SplitLabel id={id} />
              <Text variant="figureLarge">{formatDuration(differenceSec)}</Text>
            </SplitRow>
          ))}
        </View>
      </Card>
    </Section>
  );
}
