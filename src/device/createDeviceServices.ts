import { createId } from './createId';
import { createHealthStore } from './health/createHealthStore';
import { createReminderScheduler } from './reminders/createReminderScheduler';
import type { Services } from './services';
import { createKeyValueStore } from './storage/createKeyValueStore';
import { systemClock } from './systemClock';

export function createDeviceServices(): Services {
  return {
    storage: createKeyValueStore(),
    reminders: createReminderScheduler(),
    health: createHealthStore(),
    clock: systemClock,
    createId,
  };
}
