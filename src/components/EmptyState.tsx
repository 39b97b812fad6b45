import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  headingLevel?: 1 | 2;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, headingLevel = 2, children }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-field">
        <Icon name={icon} size={26} tone="secondary" />
      </View>
      <Text variant="title" headingLevel={headingLevel} className="text-center">
        {title}
      </Text>
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
      {children !== undefined && <View className="mt-4 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
