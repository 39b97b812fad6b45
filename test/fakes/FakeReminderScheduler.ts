import type {
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from '@/device/reminders/ReminderScheduler';

import { Emitter } from './Emitter';

export class FakeReminderScheduler implements ReminderScheduler {
  readonly changes = new Emitter();
  permission: ReminderPermission = 'granted';
  scheduled: Reminder[] = [];

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async schedule(reminders: Reminder[]): Promise<void> {
    this.scheduled = [...this.scheduled, ...reminders];
    this.changes.emit();
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
    this.changes.emit();
  }
}
