import type { ReminderScheduler } from './ReminderScheduler';

/** The implementation for platforms that cannot schedule notifications. */
export function createReminderScheduler(): ReminderScheduler {
  return {
    getPermission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
    schedule: () => Promise.reject(new Error('This platform cannot schedule notifications.')),
    cancelAll: async () => {},
  };
}
