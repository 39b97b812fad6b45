import type { ReminderScheduler } from './ReminderScheduler';

function rejectAsUnsupported(): Promise<never> {
  return Promise.reject(new Error('A browser cannot schedule notifications.'));
}

export function createReminderScheduler(): ReminderScheduler {
  return {
    getPermission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
    openSettings: rejectAsUnsupported,
    schedule: rejectAsUnsupported,
    cancelAll: async () => {},
    subscribeToTaps: () => () => {},
  };
}
