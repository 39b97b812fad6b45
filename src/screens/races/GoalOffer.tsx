import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { GoalSuggestions } from '@/components/races/GoalSuggestions';
import { Text } from '@/components/Text';
import { TIER_NAMES } from '@/rules/labels';
import type { RaceResult } from '@/types/race';

interface Props {
  race: RaceResult;
  onAccept: () => void;
  onDecline: () => void;
}

export function GoalOffer({ race, onAccept, onDecline }: Props): ReactNode {
  return (
    <Card className="gap-3">
      <View className="-mr-2 flex-row items-start">
        <View className="flex-1">
          <Text variant="heading" headingLevel={2}>
            Race saved
          </Text>
          <Text tone="secondary">Set your {TIER_NAMES[race.format]} goal from it?</Text>
        </View>
        <IconButton label="Keep my goal" icon="x" variant="plain" onPress={onDecline} />
      </View>
      <GoalSuggestions race={race} onGoalSet={onAccept} />
    </Card>
  );
}
