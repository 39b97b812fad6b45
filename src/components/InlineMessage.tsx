import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Renders nothing when null. */
  message: string | null;
  tone?: 'danger' | 'warning';
}

export function InlineMessage({ message, tone = 'danger' }: Props): ReactNode {
  // The alert role alone announces nothing on a phone.
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === null) return null;
  return (
    <View className="shrink flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={tone === 'danger' ? 'alert-circle' : 'alert-triangle'} size={14} tone={tone} />
      </View>
      <Text role="alert" variant="caption" tone={tone} className="shrink">
        {message}
      </Text>
    </View>
  );
}
