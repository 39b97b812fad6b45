import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { DateTimeInput } from '@/components/dateTime/DateTimeInput';
import { FormField } from '@/components/FormField';
import { RemindersField } from '@/components/plan/RemindersField';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectReminderPermission } from '@/store/selectors/device';
import { selectPlan } from '@/store/selectors/stored';
import { saveSettings } from '@/store/thunks/settings';

import { PhoneOnlyCard } from './PhoneOnlyCard';

export function RemindersCard(): ReactNode {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectPlan);
  const permission = useAppSelector(selectReminderPermission);

  if (permission === 'unsupported') {
    return (
      <PhoneOnlyCard
        title="Reminders"
        explanation="A browser can’t schedule notifications. The phone app reminds you on each training day."
      />
    );
  }
  return (
    <Card className="gap-4">
      <RemindersField
        value={plan.remindersOn}
        description="On each training day, unless that day’s session is already done."
        onChange={(remindersOn) => dispatch(saveSettings({ remindersOn }))}
      />
      <FormField label="Reminder time">
        <DateTimeInput
          label="Reminder time"
          mode="time"
          value={plan.reminderTime}
          onChange={(reminderTime) => dispatch(saveSettings({ reminderTime }))}
        />
      </FormField>
    </Card>
  );
}
