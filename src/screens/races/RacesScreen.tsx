import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { GoalPanel } from '@/components/races/GoalPanel';
import { StopwatchButton } from '@/components/races/StopwatchButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { DIVISION_NAMES } from '@/rules/labels';
import { FORMAT_OPTIONS } from '@/rules/races/raceText';
import { selectGoalOfferRace, selectRaceTargets } from '@/store/selectors/races';
import { selectPlan } from '@/store/selectors/stored';
import { goalOfferClosed } from '@/store/slices/goalOffer';
import type { RaceFormat } from '@/types/race';

import { GoalDialog } from './GoalDialog';
import { GoalOffer } from './GoalOffer';
import { PaceCardButton } from './PaceCardButton';
import { RaceCard } from './RaceCard';
import { RaceList } from './RaceList';
import { TargetTable } from './TargetTable';

export function RacesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const tier = useAppSelector((state) => selectPlan(state).tier);
  const [chosenFormat, setChosenFormat] = useState<RaceFormat | null>(null);
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const addedRace = useAppSelector(selectGoalOfferRace);
  const format = chosenFormat ?? tier;
  const targets = useAppSelector((state) => selectRaceTargets(state, format));

  const header = (
    <>
      <TabHeader eyebrow={DIVISION_NAMES[targets.goal.division]} title="Races">
        <PaceCardButton targets={targets} />
        <IconButton
          label="Add race"
          icon="plus"
          variant="filled"
          onPress={() => router.navigate(`/race/new?format=${format}`)}
        />
      </TabHeader>
      <SegmentedControl
        role="tab"
        label="Race format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setChosenFormat}
      />
    </>
  );

  return (
    // The key resets the scroll position, which brings a new offer into view.
    <Screen key={addedRace?.id} header={header}>
      {addedRace && (
        <GoalOffer
          race={addedRace}
          onAccept={() => {
            setChosenFormat(addedRace.format);
            dispatch(goalOfferClosed());
          }}
          onDecline={() => dispatch(goalOfferClosed())}
        />
      )}
      <GoalPanel targets={targets} onEdit={() => setIsEditingGoal(true)} />
      {targets.sourceRace ? (
        <RaceCard race={targets.sourceRace} eyebrow="Targets from" />
      ) : (
        <Text tone="secondary">Log a past race to get personalised targets.</Text>
      )}
      <TargetTable targets={targets} />
      <RaceList />
      <StopwatchButton format={format} startLabel="Time a simulation" variant="secondary" />
      {isEditingGoal && <GoalDialog goal={targets.goal} onClose={() => setIsEditingGoal(false)} />}
    </Screen>
  );
}
