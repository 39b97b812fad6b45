import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { InlineMessage } from '@/components/InlineMessage';
import { Text } from '@/components/Text';
import type { ParsedResults } from '@/rules/races/parseResults';
import { describeMissingTimes, describeReadTimes } from '@/rules/races/raceText';

interface Props {
  results: ParsedResults;
}

export function PasteReport({ results: { times, warnings } }: Props): ReactNode {
  const summary = describeReadTimes(times);
  const missingTimes = describeMissingTimes(times);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary);
  }, [summary]);

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon name="check-circle" size={18} />
        <Text role="status" variant="bodyStrong" className="shrink">
          {summary}
        </Text>
      </View>
      {warnings.map((warning) => (
        <InlineMessage key={warning} message={warning} tone="warning" />
      ))}
      {missingTimes !== null && (
        <Text variant="caption" tone="secondary">
          {missingTimes}
        </Text>
      )}
    </Card>
  );
}
