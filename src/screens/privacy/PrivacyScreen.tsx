import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BackHeader } from '@/components/BackHeader';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { navigateBack } from '@/hooks/navigateBack';
import { useAppSelector } from '@/hooks/store';
import { selectHasPlan } from '@/store/selectors/stored';

import { PRIVACY_TOPICS } from './privacyTopics';

function openOnboarding(): void {
  router.dismissTo('/onboarding');
}

/** Needs no plan, because Health Connect can open it before onboarding. */
export function PrivacyScreen(): ReactNode {
  const handleBack = useAppSelector(selectHasPlan) ? navigateBack : openOnboarding;

  return (
    <Screen header={<BackHeader title="Privacy" eyebrow="Sledline" onBack={handleBack} />}>
      <View className="gap-2 rounded-[20px] bg-panel p-5">
        <Icon name="lock" size={24} tone="white" />
        <Text variant="title" tone="white" headingLevel={2}>
          Your training stays on this device.
        </Text>
        <Text tone="white">
          There is no account, no advertising and no analytics. Sledline sends nothing over the
          internet, so nobody else receives your data, including us.
        </Text>
      </View>
      {PRIVACY_TOPICS.map(({ title, icon, paragraphs }) => (
        <Card key={title} className="gap-2">
          <View className="flex-row items-center gap-2.5">
            <Icon name={icon} />
            <Text variant="heading" headingLevel={2} className="shrink">
              {title}
            </Text>
          </View>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="secondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
