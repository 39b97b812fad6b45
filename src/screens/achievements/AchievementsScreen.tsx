import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { selectBadgeStatuses } from '@/store/selectors/achievements';

import { BadgeTile } from './BadgeTile';

export function AchievementsScreen(): ReactNode {
  const statuses = useAppSelector(selectBadgeStatuses);
  const unlockedCount = statuses.filter(({ isUnlocked }) => isUnlocked).length;

  return (
    <Screen
      header={
        <BackHeader
          title="Achievements"
          eyebrow={`${unlockedCount} of ${statuses.length} unlocked`}
        />
      }
    >
      <View role="list" aria-label="Badges" className="flex-row flex-wrap gap-2.5">
        {statuses.map((status) => (
          <BadgeTile key={status.badge.id} status={status} />
        ))}
      </View>
      <Text variant="caption" tone="quiet" className="text-center">
        A badge is yours for good, even if you undo a session.
      </Text>
    </Screen>
  );
}
