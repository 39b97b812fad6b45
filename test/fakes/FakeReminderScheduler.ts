import type {
  ReminderPermission,
  ReminderScheduler,
  ReminderTapListener,
} from '@/device/reminders/ReminderScheduler';
import type { Reminder } from '@/rules/reminders';

import { Emitter } from './Emitter';

/** Never deduplicates, so that overlapping reschedules show as duplicate reminders. */
export class FakeReminderScheduler implements ReminderScheduler {
  readonly changes = new Emitter();
  permission: ReminderPermission = 'granted';
  /** Makes `schedule` reject. */
  shouldFail = false;
  scheduled: Reminder[] = [];
  openSettingsCount = 0;
  private tapListener: ReminderTapListener | null = null;
  private readonly undeliveredTaps: string[] = [];

  setBehaviour(behaviour: { permission?: ReminderPermission; shouldFail?: boolean }): void {
    Object.assign(this, behaviour);
    this.changes.emit();
  }

  async getPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<ReminderPermission> {
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    this.changes.emit();
  }

  async schedule(reminders: Reminder[]): Promise<void> {
    if (this.shouldFail) throw new Error('shouldFail is set on FakeReminderScheduler.');
    this.scheduled = [...this.scheduled, ...reminders];
    this.changes.emit();
  }

  async cancelAll(): Promise<void> {
    this.scheduled = [];
    this.changes.emit();
  }

  subscribeToTaps(listener: ReminderTapListener): () => void {
    this.tapListener = listener;
    this.undeliveredTaps.splice(0).forEach((sessionTemplateId) => listener(sessionTemplateId));
    return () => {
      this.tapListener = null;
    };
  }

  /** Simulates a tap on a reminder. Before the app has subscribed, that is a cold start. */
  tapReminder(sessionTemplateId: string): void {
    if (this.tapListener) this.tapListener(sessionTemplateId);
    else this.undeliveredTaps.push(sessionTemplateId);
  }
}
