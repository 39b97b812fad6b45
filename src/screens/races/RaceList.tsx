import type { ReactNode } from 'react';

import { Section } from '@/components/Section';
import { useAppSelector } from '@/hooks/store';
import { formatQuantity } from '@/rules/labels';
import { selectRaces } from '@/store/selectors/races';

import { RaceCard } from './RaceCard';

export function RaceList(): ReactNode {
  const races = useAppSelector(selectRaces);
  if (races.length === 0) return null;

  return (
    <Section title="Your races" detail={formatQuantity(races.length, 'result')}>
      {races.map((race) => (
        <RaceCard key={race.id} race={race} />
      ))}
    </Section>
  );
}
