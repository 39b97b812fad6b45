import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDuration } from '@/rules/durationFormats';
import { formatRaceSubtitle, getRaceName } from '@/rules/races/raceText';
import type { RaceResult } from '@/types/race';

interface Props {
  race: RaceResult;
  eyebrow?: string;
}

export function RaceCard({ race, eyebrow }: Props): ReactNode {
  const name = getRaceName(race);
  const subtitle = formatRaceSubtitle(race);
  const total = formatDuration(race.totalSec);

  return (
    <Touchable
      label={`${eyebrow ?? ''} ${name}, ${subtitle}, ${total}`.trim()}
      onPress={() => router.navigate(`/race/${race.id}`)}
      className={clsx(CARD_CLASSES, 'flex-row items-center gap-2 py-3')}
    >
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="max-w-full grow basis-[7rem]">
          {eyebrow !== undefined && (
            <Text variant="label" tone="quiet">
              {eyebrow}
            </Text>
          )}
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        </View>
        <Text variant="figureMedium">{total}</Text>
      </View>
      <Icon name="chevron-right" size={18} tone="secondary" />
    </Touchable>
  );
}
