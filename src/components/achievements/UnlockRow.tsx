import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';

import { useEasedValue } from '@/hooks/useEasedValue';
import type { Badge } from '@/rules/achievements/badges';

import { Text } from '../Text';
import { Medallion } from './Medallion';

interface Props {
  badge: Badge;
}

/** Announces a badge that has just been unlocked. */
export function UnlockRow({ badge }: Props): ReactNode {
  const scale = useEasedValue(1, 0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Badge unlocked: ${badge.name}`);
  }, [badge]);

  return (
    <View className="flex-row items-center gap-3">
      <View className="w-[58px] items-center">
        <Animated.View style={{ transform: [{ scale }] }}>
          <Medallion badge={badge} isUnlocked size={42} />
        </Animated.View>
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
