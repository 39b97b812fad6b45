import type { ReminderPermission } from '@/device/reminders/ReminderScheduler';

import type { RootState } from '../types';

export function selectReminderPermission(state: RootState): ReminderPermission | null {
  return state.device.reminderPermission;
}

export function selectHealthStoreName(state: RootState): string | null {
  return state.device.healthStoreName;
}
