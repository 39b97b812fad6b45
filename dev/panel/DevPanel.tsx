import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import type { DevServices } from '../createDevServices';
import { ClockControls } from './ClockControls';
import { HealthControls } from './HealthControls';
import { ReminderControls } from './ReminderControls';
import { ScenarioControls } from './ScenarioControls';

/** Tailwind's `md` breakpoint, from which the panel stands beside the app. */
const SIDE_BY_SIDE_MIN_WIDTH = 768;

interface Props {
  services: DevServices;
  onRelaunch: () => void;
}

export function DevPanel({ services, onRelaunch }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(width >= SIDE_BY_SIDE_MIN_WIDTH);

  /** On a phone a permission changes in the system settings, so the app resumes afterwards. */
  function resumeApp(): void {
    services.clock.resumeAt(services.clock.getNow());
  }

  return (
    <View
      role="complementary"
      aria-label="Dev panel"
      className={clsx(
        'max-h-[45%] border-t border-border bg-card md:max-h-full md:border-l md:border-t-0',
        isOpen && 'md:w-[340px]',
      )}
    >
      <Touchable
        label="Dev panel"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="justify-center px-4"
      >
        <Text variant="label" tone="quiet">
          Dev panel {isOpen ? '−' : '+'}
        </Text>
      </Touchable>
      {isOpen && (
        <ScrollView contentContainerClassName="gap-5 px-4 pb-4">
          <ClockControls clock={services.clock} />
          <ScenarioControls services={services} onRelaunch={onRelaunch} />
          <ReminderControls reminders={services.reminders} onResume={resumeApp} />
          <HealthControls health={services.health} onResume={resumeApp} />
        </ScrollView>
      )}
    </View>
  );
}
