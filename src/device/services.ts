import type { HealthStore } from './health/HealthStore';
import type { ReminderScheduler } from './reminders/ReminderScheduler';
import type { KeyValueStore } from './storage/KeyValueStore';

export interface Clock {
  getNow(): Date;
  /** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
  subscribeToResume(listener: () => void): () => void;
}

/** The dependencies that an entry point hands to the app. */
export interface Services {
  storage: KeyValueStore;
  reminders: ReminderScheduler;
  health: HealthStore;
  clock: Clock;
  createId(): string;
}
