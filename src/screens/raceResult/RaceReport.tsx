import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { DestructiveButton } from '@/components/races/DestructiveButton';
import { GoalSuggestions } from '@/components/races/GoalSuggestions';
import { TimePanel } from '@/components/races/TimePanel';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { DIVISION_NAMES } from '@/rules/labels';
import { compareWithTypical } from '@/rules/races/comparison';
import { describeChange, formatRaceSubtitle, getRaceName } from '@/rules/races/raceText';
import { describeStanding } from '@/rules/races/typicalTimes';
import { selectPreviousRace } from '@/store/selectors/races';
import { raceDeleted } from '@/store/slices/raceResults';
import type { RaceResult } from '@/types/race';

import { LargestGains } from './LargestGains';
import { SplitComparisons } from './SplitComparisons';

interface Props {
  race: RaceResult;
}

export function RaceReport({ race }: Props): ReactNode {
  const previousRace = useAppSelector((state) => selectPreviousRace(state, race));
  const typicalComparisons = compareWithTypical(race);
  const standing = describeStanding(race);

  function openForm(): void {
    router.navigate(`/race/${race.id}/edit`);
  }

  const header = (
    <BackHeader eyebrow={formatRaceSubtitle(race)} title="Result">
      <IconButton label="Edit race" icon="edit-2" onPress={openForm} />
    </BackHeader>
  );

  return (
    <Screen header={header}>
      <Text variant="heading" headingLevel={2}>
        {getRaceName(race)}
      </Text>
      <TimePanel label={`Finish time · ${DIVISION_NAMES[race.division]}`} timeSec={race.totalSec}>
        {previousRace && (
          <Text variant="bodyStrong" tone="white">
            {describeChange(race, previousRace)}
          </Text>
        )}
        {standing !== null && <Text tone="white">{standing}</Text>}
      </TimePanel>
      {typicalComparisons.length === 0 ? (
        <EmptyState
          icon="bar-chart-2"
          title="No splits yet"
          message="Add your splits to see where you can gain time."
        >
          <Button label="Add splits" onPress={openForm} />
        </EmptyState>
      ) : (
        <>
          <LargestGains race={race} comparisons={typicalComparisons} />
          <SplitComparisons
            race={race}
            previousRace={previousRace}
            typicalComparisons={typicalComparisons}
          />
        </>
      )}
      <Section title="Set your goal from this race">
        <GoalSuggestions race={race} />
      </Section>
      <DestructiveButton
        verb="Delete"
        noun="race"
        consequence="Its times are removed for good, and any targets scaled from it will change."
        action={raceDeleted({ raceId: race.id })}
      />
    </Screen>
  );
}
