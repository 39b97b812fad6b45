import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatDuration } from '@/rules/durationFormats';
import { SEGMENTS } from '@/rules/races/segments';
import type { SplitSum } from '@/rules/races/splitSum';

interface Props {
  splitSum: SplitSum;
  onSave: () => void;
}

export function FormFooter({ splitSum, onSave }: Props): ReactNode {
  const { sumSec, segmentCount, mismatch } = splitSum;
  return (
    <View className="flex-row items-center gap-3">
      <View accessible role="group" className="flex-1">
        <Text variant="figureLarge">{formatDuration(sumSec)}</Text>
        <Text variant="caption" tone={mismatch ? 'warning' : 'secondary'}>
          {mismatch?.description ?? `Sum of ${segmentCount} of ${SEGMENTS.length} splits`}
        </Text>
      </View>
      <Button label="Save" onPress={onSave} className="min-w-[42%]" />
    </View>
  );
}
