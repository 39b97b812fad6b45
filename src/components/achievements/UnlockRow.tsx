import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { Badge } from '@/rules/achievements/badges';

import { PopIn } from '../PopIn';
import { Text } from '../Text';
import { Medallion } from './Medallion';

interface Props {
  badge: Badge;
}

/** Announces a badge that has just been unlocked. */
export function UnlockRow({ badge }: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Badge unlocked: ${badge.name}`);
  }, [badge]);

  return (
    <View className="flex-row items-center gap-3">
      <View className="w-[58px] items-center">
        <PopIn>
          <Medallion badge={badge} isUnlocked size={42} />
        </PopIn>
      </View>
      <View className="flex-1">
        <Text variant="label" tone="quiet">
          Badge unlocked
        </Text>
        <Text variant="bodyStrong">{badge.name}</Text>
      </View>
    </View>
  );
}
