import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMessage } from './InlineMessage';
import { TextButton } from './TextButton';

interface Props {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** A warning, with the action that resolves it. */
export function WarningPanel({ message, actionLabel, onAction }: Props): ReactNode {
  return (
    <View className="rounded-xl bg-page px-3 pt-3">
      <InlineMessage message={message} tone="warning" />
      <TextButton text={actionLabel} onPress={onAction} className="py-3 pl-5" />
    </View>
  );
}
