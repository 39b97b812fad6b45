import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDuration } from '@/rules/durationFormats';

interface Props {
  amount: string;
  restSec: number;
}

export function Dose({ amount, restSec }: Props): ReactNode {
  return (
    <View className="items-end">
      <Text variant="figureMedium">{amount}</Text>
      {restSec > 0 && (
        <Text variant="caption" tone="secondary">
          rest {formatDuration(restSec)}
        </Text>
      )}
    </View>
  );
}
