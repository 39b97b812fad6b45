import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { GoalSuggestions } from '@/components/races/GoalSuggestions';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { TIER_NAMES } from '@/rules/labels';
import { selectRaces } from '@/store/selectors/races';
import type { RaceFormat } from '@/types/race';

interface Props {
  onGoalSet: (format: RaceFormat) => void;
}

/** Appears when a race is added, until the athlete takes a goal from it or declines. */
export function GoalOffer({ onGoalSet }: Props): ReactNode {
  const races = useAppSelector(selectRaces);
  const [seenRaces, setSeenRaces] = useState(races);
  const addedRace = races.find((race) => !seenRaces.some(({ id }) => id === race.id));
  if (!addedRace) return null;

  return (
    <Card className="gap-3">
      <View className="-mr-2 flex-row items-start">
        <View className="flex-1">
          <Text variant="heading" headingLevel={2}>
            Race saved
          </Text>
          <Text tone="secondary">Set your {TIER_NAMES[addedRace.format]} goal from it?</Text>
        </View>
        <IconButton
          label="Keep my goal"
          icon="x"
          variant="plain"
          onPress={() => setSeenRaces(races)}
        />
      </View>
      <GoalSuggestions
        race={addedRace}
        onGoalSet={() => {
          setSeenRaces(races);
          onGoalSet(addedRace.format);
        }}
      />
    </Card>
  );
}
