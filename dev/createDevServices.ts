import { createId } from '@/device/createId';
import type { Services } from '@/device/services';
import { createKeyValueStore } from '@/device/storage/createKeyValueStore';
import { systemClock } from '@/device/systemClock';
import { FakeClock } from '@test/fakes/FakeClock';
import { FakeHealthStore } from '@test/fakes/FakeHealthStore';
import { FakeReminderScheduler } from '@test/fakes/FakeReminderScheduler';

export interface DevServices extends Services {
  clock: FakeClock;
  health: FakeHealthStore;
  reminders: FakeReminderScheduler;
}

/** Real storage, with fakes for the services that a browser lacks. */
export function createDevServices(): DevServices {
  const clock = new FakeClock();
  systemClock.subscribeToResume(() => clock.resumeAt(clock.getNow()));
  return {
    storage: createKeyValueStore(),
    createId,
    clock,
    health: new FakeHealthStore(),
    reminders: new FakeReminderScheduler(),
  };
}
