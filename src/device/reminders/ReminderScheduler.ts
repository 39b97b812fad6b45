import type { Reminder } from '@/rules/reminders';

/** `denied` includes a permission that has not been requested yet. */
export type ReminderPermission = 'granted' | 'denied' | 'unsupported';

export type ReminderTapListener = (sessionTemplateId: string) => void;

export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<ReminderPermission>;
  openSettings(): Promise<void>;
  schedule(reminders: Reminder[]): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Reports each tap on a reminder once, including a tap that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps(listener: ReminderTapListener): () => void;
}
