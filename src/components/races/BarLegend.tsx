import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

export function BarLegend(): ReactNode {
  return (
    <View className="grow flex-row items-center">
      <Text variant="tag" tone="quiet">
        Faster
      </Text>
      <View className="ml-1.5 h-2 w-3 rounded-l-full bg-outline" />
      <View className="mr-1.5 h-2 w-3 rounded-r-full bg-ink" />
      <Text variant="tag" tone="quiet">
        Slower
      </Text>
    </View>
  );
}
