import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Medallion } from '@/components/achievements/Medallion';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { BadgeStatus } from '@/rules/achievements/badgeStatus';
import { formatDate } from '@/rules/dateFormats';

import { BadgeProgressBar } from './BadgeProgressBar';

interface Props {
  status: BadgeStatus;
}

export function BadgeTile({ status }: Props): ReactNode {
  const { badge, isUnlocked } = status;
  const stateText = isUnlocked
    ? `Unlocked ${formatDate(status.unlockDate, 'medium')}`
    : `Locked · ${status.progress.count} of ${status.progress.target}`;

  return (
    <Card
      accessible
      role="listitem"
      aria-label={`${badge.name}. ${stateText}. ${badge.requirement}`}
      className="max-w-full grow basis-[8.5rem] items-center gap-2.5"
    >
      <Medallion badge={badge} isUnlocked={isUnlocked} size={76} />
      <View className="grow gap-0.5 self-stretch">
        <Text variant="bodyStrong" className="text-center">
          {badge.name}
        </Text>
        <Text variant="caption" tone="secondary" className="text-center">
          {badge.requirement}
        </Text>
      </View>
      <View className="gap-1.5 self-stretch">
        {!isUnlocked && <BadgeProgressBar badge={badge} progress={status.progress} />}
        <Text variant="tag" tone={isUnlocked ? 'ink' : 'quiet'} className="text-center">
          {stateText}
        </Text>
      </View>
    </Card>
  );
}
