import type { ReactNode } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';

import { AboutSection } from './AboutSection';
import { HealthSyncCard } from './HealthSyncCard';
import { PlanSection } from './PlanSection';
import { RemindersCard } from './RemindersCard';
import { ResetSection } from './ResetSection';
import { WeightsSection } from './WeightsSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<BackHeader title="Settings" />}>
      <PlanSection />
      <WeightsSection />
      <Section title="Reminders and health">
        <RemindersCard />
        <HealthSyncCard />
      </Section>
      <AboutSection />
      <ResetSection />
    </Screen>
  );
}
