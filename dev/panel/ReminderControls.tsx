import dayjs from 'dayjs';
import { type ReactNode, useSyncExternalStore } from 'react';

import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatQuantity } from '@/rules/labels';
import type { FakeReminderScheduler } from '@test/fakes/FakeReminderScheduler';

interface Props {
  reminders: FakeReminderScheduler;
  onResume: () => void;
}

export function ReminderControls({ reminders, onResume }: Props): ReactNode {
  const { subscribe } = reminders.changes;
  const scheduled = useSyncExternalStore(subscribe, () => reminders.scheduled);
  const permission = useSyncExternalStore(subscribe, () => reminders.permission);
  const shouldFail = useSyncExternalStore(subscribe, () => reminders.shouldFail);
  const openSettingsCount = useSyncExternalStore(subscribe, () => reminders.openSettingsCount);

  function changePermission(isDenied: boolean): void {
    reminders.setBehaviour({ permission: isDenied ? 'denied' : 'granted' });
    onResume();
  }

  return (
    <Section title="Notifications" detail={`${scheduled.length} scheduled`}>
      <SwitchRow
        label="Deny notifications"
        value={permission === 'denied'}
        onChange={changePermission}
      />
      <SwitchRow
        label="Fail scheduling"
        value={shouldFail}
        onChange={(value) => reminders.setBehaviour({ shouldFail: value })}
      />
      {openSettingsCount > 0 && (
        <Text variant="caption" tone="secondary">
          System settings opened {formatQuantity(openSettingsCount, 'time')}
        </Text>
      )}
      {scheduled.map(({ fireAt, title, body, sessionTemplateId }, index) => {
        const time = dayjs(fireAt).format('ddd D MMM HH:mm');
        return (
          <Touchable
            key={index}
            label={`${time}, ${title}`}
            onPress={() => reminders.tapReminder(sessionTemplateId)}
            className="rounded-xl bg-page p-3"
          >
            <Text variant="figureSmall">{time}</Text>
            <Text variant="captionStrong">{title}</Text>
            <Text variant="caption" tone="secondary">
              {body}
            </Text>
          </Touchable>
        );
      })}
    </Section>
  );
}
