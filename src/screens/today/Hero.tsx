import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface Props {
  eyebrow: string;
  title: string;
  message: string;
  colour: string;
  /** A ring or an emblem at the right. */
  children?: ReactNode;
}

export function Hero({ eyebrow, title, message, colour, children }: Props): ReactNode {
  return (
    <View
      role="region"
      aria-label="Where you are"
      className="min-h-[132px] flex-row flex-wrap items-center gap-3 rounded-[20px] p-[18px]"
      style={{ backgroundColor: colour }}
    >
      <View className="max-w-full grow basis-[8rem]">
        <Text variant="label" tone="white">
          {eyebrow}
        </Text>
        <Text variant="hero" tone="white" headingLevel={2}>
          {title}
        </Text>
        <Text tone="white">{message}</Text>
      </View>
      {children}
    </View>
  );
}
