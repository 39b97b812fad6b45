import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { StationGlyph } from '@/components/StationGlyph';
import { Text } from '@/components/Text';
import { RULEBOOK_SEASON } from '@/data/stations';
import { DISCLAIMER, SAFETY_ADVICE } from '@/rules/labels';

import { ActionRow } from './ActionRow';

const RELEASE_DETAILS = [
  { label: 'Version', value: Constants.expoConfig?.version },
  { label: 'Rulebook season', value: RULEBOOK_SEASON },
];

export function AboutSection(): ReactNode {
  return (
    <Section title="About">
      <Card variant="rows">
        <View className="gap-2 border-b border-border py-4">
          <View className="flex-row items-center gap-2">
            <StationGlyph stationId="sled_push" />
            <Text variant="heading">Sledline</Text>
          </View>
          <Text variant="caption" tone="secondary">
            {DISCLAIMER}
          </Text>
          <Text variant="caption" tone="secondary">
            {SAFETY_ADVICE}
          </Text>
        </View>
        {RELEASE_DETAILS.map(({ label, value }) => (
          <View
            key={label}
            className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-b border-border py-3"
          >
            <Text className="shrink">{label}</Text>
            <Text variant="figure">{value}</Text>
          </View>
        ))}
        <ActionRow
          label="Privacy"
          description="Your data stays on this device."
          icon="lock"
          onPress={() => router.navigate('/privacy')}
        />
      </Card>
    </Section>
  );
}
