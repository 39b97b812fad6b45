import dayjs from 'dayjs';
import { type ReactNode, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/Section';
import { SegmentedControl, type SegmentOption } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { HealthPermission } from '@/device/health/HealthStore';
import { formatQuantity } from '@/rules/labels';
import type { FakeHealthStore } from '@test/fakes/FakeHealthStore';

const PERMISSION_OPTIONS: SegmentOption<HealthPermission>[] = [
  { value: 'granted', label: 'Allow' },
  { value: 'denied', label: 'Refuse' },
  { value: 'notInstalled', label: 'Missing' },
];

interface Props {
  health: FakeHealthStore;
  onResume: () => void;
}

export function HealthControls({ health, onResume }: Props): ReactNode {
  const { subscribe } = health.changes;
  const workouts = useSyncExternalStore(subscribe, () => health.workouts);
  const permission = useSyncExternalStore(subscribe, () => health.permission);
  const shouldFail = useSyncExternalStore(subscribe, () => health.shouldFail);
  const openSettingsCount = useSyncExternalStore(subscribe, () => health.openSettingsCount);

  function changePermission(nextPermission: HealthPermission): void {
    health.setBehaviour({ permission: nextPermission });
    onResume();
  }

  return (
    <Section title="Health store" detail={formatQuantity(workouts.length, 'workout')}>
      <SegmentedControl
        label="Health permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={changePermission}
      />
      <SwitchRow
        label="Fail workout writes"
        value={shouldFail}
        onChange={(value) => health.setBehaviour({ shouldFail: value })}
      />
      {openSettingsCount > 0 && (
        <Text variant="caption" tone="secondary">
          {health.name} opened {formatQuantity(openSettingsCount, 'time')}
        </Text>
      )}
      {workouts.map(({ sampleId, start, end, type }) => (
        <View key={sampleId} className="rounded-xl bg-page p-3">
          <Text variant="figureSmall">
            {dayjs(start).format('ddd D MMM HH:mm')}–{dayjs(end).format('HH:mm')}
          </Text>
          <Text variant="caption" tone="secondary">
            {dayjs(end).diff(start, 'minute')} min · {type} · {sampleId}
          </Text>
        </View>
      ))}
    </Section>
  );
}
