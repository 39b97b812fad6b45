import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface Props {
  label: string;
  value: string;
}

export function Readout({ label, value }: Props): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} className="min-w-[45%] grow">
      <Text variant="bodyStrong" tone="white" className="opacity-80">
        {label}
      </Text>
      <Text variant="figureLarge" tone="white">
        {value}
      </Text>
    </View>
  );
}
