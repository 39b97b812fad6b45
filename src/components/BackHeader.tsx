import type { ReactNode } from 'react';
import { View } from 'react-native';

import { navigateBack } from '@/hooks/navigateBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  eyebrow?: string;
  eyebrowColour?: string;
  onBack?: () => void;
  /** Icon buttons at the right. */
  children?: ReactNode;
}

export function BackHeader({
  title,
  eyebrow,
  eyebrowColour,
  onBack = navigateBack,
  children,
}: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton label="Back" icon="chevron-left" onPress={onBack} />
      <View className="flex-1">
        {eyebrow !== undefined && (
          <Text variant="label" tone="quiet" colour={eyebrowColour}>
            {eyebrow}
          </Text>
        )}
        <Text variant="title" headingLevel={1}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
