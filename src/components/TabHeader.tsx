import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  eyebrow: string;
  title: string;
  /** Icon buttons at the right. */
  children?: ReactNode;
}

export function TabHeader({ eyebrow, title, children }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="label" tone="quiet">
          {eyebrow}
        </Text>
        <Text variant="display" headingLevel={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
