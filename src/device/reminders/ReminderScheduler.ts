export type ReminderPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface Reminder {
  fireAt: Date;
  title: string;
  body: string;
  sessionTemplateId: string;
}

export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  schedule(reminders: Reminder[]): Promise<void>;
  cancelAll(): Promise<void>;
}
