import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDuration } from '@/rules/durationFormats';

import { Text } from '../Text';

interface Props {
  label: string;
  timeSec: number;
  /** A control at the right of the time. */
  action?: ReactNode;
  /** Text here needs the `white` tone. */
  children?: ReactNode;
}

export function TimePanel({ label, timeSec, action, children }: Props): ReactNode {
  return (
    <View className="gap-0.5 rounded-[20px] bg-panel p-5">
      <Text variant="label" tone="white" className="mb-1.5 opacity-80">
        {label}
      </Text>
      <View className="flex-row items-center justify-between">
        <Text variant="figureHero" tone="white">
          {formatDuration(timeSec)}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
