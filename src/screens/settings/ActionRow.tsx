import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface Props {
  label: string;
  description: string;
  icon: IconName;
  tone?: 'ink' | 'danger';
  onPress: () => void;
}

export function ActionRow({ label, description, icon, tone = 'ink', onPress }: Props): ReactNode {
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      className="flex-row items-center gap-3 py-3.5"
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" tone={tone}>
          {label}
        </Text>
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} tone="quiet" />
    </Touchable>
  );
}
