import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { StationGlyph } from '@/components/StationGlyph';
import { Text } from '@/components/Text';
import { BLOCKS } from '@/data/blocks';
import { DISCLAIMER, SAFETY_ADVICE } from '@/rules/labels';

import { BlockPathStep } from './BlockPathStep';

interface Props {
  onContinue: () => void;
}

export function WelcomeStep({ onContinue }: Props): ReactNode {
  return (
    <Screen
      header={
        <View className="flex-row items-center gap-2 pt-2">
          <StationGlyph stationId="sled_push" size={26} />
          <Text variant="heading">Sledline</Text>
        </View>
      }
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <Text variant="hero" headingLevel={1}>
        Twelve weeks to the start line.
      </Text>
      <Text tone="secondary">
        Four sessions a week prepare you for a hybrid race of eight runs and eight stations. Pick a
        tier and the plan does the rest. No account, and everything stays on this device.
      </Text>
      <Card>
        <Text variant="label" tone="quiet" className="mb-2.5">
          Your weeks
        </Text>
        {BLOCKS.map((block) => (
          <BlockPathStep key={block.id} block={block} />
        ))}
        <View className="flex-row items-start gap-3.5">
          <View className="h-9 w-14 items-center justify-center rounded-full bg-ink">
            <Icon name="flag" size={16} tone="inverse" />
          </View>
          <Text variant="heading" className="shrink pt-1">
            Race day
          </Text>
        </View>
      </Card>
      <View className="gap-1.5">
        <Text variant="caption" tone="quiet">
          {DISCLAIMER}
        </Text>
        <Text variant="caption" tone="quiet">
          {SAFETY_ADVICE}
        </Text>
      </View>
    </Screen>
  );
}
