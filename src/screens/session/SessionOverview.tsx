import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { getEffortLevel } from '@/rules/session/sessionText';

import { useSessionContext } from './SessionContext';

export function SessionOverview(): ReactNode {
  const { durationMin, rpe, purpose } = useSessionContext().template;
  const { name, description } = getEffortLevel(rpe);
  return (
    <View className="gap-1">
      <Text>{purpose}</Text>
      <Text variant="caption" tone="secondary">
        <Text variant="captionStrong">
          {durationMin} min · RPE {rpe}.
        </Text>{' '}
        {name}, {rpe} out of 10 for effort: {description}.
      </Text>
    </View>
  );
}
