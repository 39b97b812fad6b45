import { randomUUID } from 'node:crypto';

import { type Collections, EMPTY_COLLECTIONS } from '@/types/collections';

import { encodeCollections } from './encodeCollections';
import { FakeClock } from '../fakes/FakeClock';
import { FakeHealthStore } from '../fakes/FakeHealthStore';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { FakeReminderScheduler } from '../fakes/FakeReminderScheduler';

interface Options {
  collections?: Collections;
  /** Local time. The default is the first morning of `SAMPLE_PLAN`, a Monday. */
  now?: string;
}

export type TestServices = ReturnType<typeof createTestServices>;

export function createTestServices({
  collections = EMPTY_COLLECTIONS,
  now = '2027-01-11T09:00',
}: Options = {}) {
  const clock = new FakeClock();
  clock.resumeAt(now);
  return {
    storage: new FakeKeyValueStore(new Map(encodeCollections(collections))),
    reminders: new FakeReminderScheduler(),
    health: new FakeHealthStore(),
    clock,
    createId: randomUUID,
  };
}
