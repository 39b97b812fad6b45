import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';

interface Props {
  title: string;
  explanation: string;
}

/** Replaces the switch of a feature that a browser cannot provide. */
export function PhoneOnlyCard({ title, explanation }: Props): ReactNode {
  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="bodyStrong">{title}</Text>
        <Tag text="Phone app only" />
      </View>
      <Text variant="caption" tone="secondary">
        {explanation}
      </Text>
    </Card>
  );
}
