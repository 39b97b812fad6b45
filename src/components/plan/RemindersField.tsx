import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectReminderPermission } from '@/store/selectors/device';
import { openNotificationSettings, requestReminderPermission } from '@/store/thunks/reminders';

import { SwitchRow } from '../SwitchRow';
import { WarningPanel } from '../WarningPanel';

interface Props {
  value: boolean;
  description: string;
  onChange: (remindersOn: boolean) => void;
}

/** Stays on after a refusal, so that reminders start as soon as the system allows them. */
export function RemindersField({ value, description, onChange }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectReminderPermission);

  async function handleChange(remindersOn: boolean): Promise<void> {
    if (remindersOn) await dispatch(requestReminderPermission());
    onChange(remindersOn);
  }

  return (
    <View className="gap-3">
      <SwitchRow
        label="Reminders"
        description={description}
        value={value}
        onChange={handleChange}
      />
      {value && permission === 'denied' && (
        <WarningPanel
          message="Notifications off in system settings"
          actionLabel="Open system settings"
          onAction={() => dispatch(openNotificationSettings())}
        />
      )}
    </View>
  );
}
