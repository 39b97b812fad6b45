import { COLLECTION_NAMES, getStorageKey, ITEM_NAMES } from '@/storage/keys';
import { EMPTY_COLLECTIONS } from '@/types/collections';
import { launchSampleStore } from '@test/durability/launchSampleStore';
import { SAMPLE_COLLECTIONS, completeSampleSession } from '@test/durability/sampleCollections';
import type { FakeKeyValueStore } from '@test/fakes/FakeKeyValueStore';
import { createTestServices } from '@test/support/createTestServices';
import { launchStore } from '@test/support/launchStore';

import { commitAction } from './commitAction';
import { launchApp, loadCollections, resetUnreadableData } from './loading';
import { selectCollections, selectLoadStatus, selectReadFailures } from '../selectors/stored';
import { goalTimeSet } from '../slices/goalTimes';

const TRUNCATED_TEXT = '{"schemaVersion":1,"data":[{"id":"a';
const NEWER_TEXT = '{"schemaVersion":2,"data":[]}';

async function launchDamagedStore(
  damageStorage: (storage: FakeKeyValueStore) => void,
  services = createTestServices({ collections: SAMPLE_COLLECTIONS }),
) {
  damageStorage(services.storage);
  const initialItems = new Map(services.storage.items);
  return { storage: services.storage, initialItems, store: await launchStore(services) };
}

/** Completes a third session, whose checkpoint stops after the completions are written. */
async function createServicesWithPendingJournal() {
  const { services, store } = await launchSampleStore();
  services.storage.shouldFailWrite = (key) => key === 'sledline/weightEntries';
  await store.dispatch(completeSampleSession());
  services.storage.shouldFailWrite = () => false;
  return { services, confirmed: selectCollections(store.getState()) };
}

describe.each(ITEM_NAMES)('launching with unreadable %s', (name) => {
  const key = getStorageKey(name);

  it.each([
    ['truncated text', TRUNCATED_TEXT, 'corrupt'],
    ['the wrong shape', '{"schemaVersion":1,"data":[{"id":7}]}', 'corrupt'],
    ['a newer version', NEWER_TEXT, 'newerVersion'],
  ])('reports %s and changes no byte', async (_description, text, reason) => {
    const { store, storage, initialItems } = await launchDamagedStore(({ items }) =>
      items.set(key, text),
    );

    expect(selectReadFailures(store.getState())).toEqual([{ name, reason }]);
    expect(storage.items).toEqual(initialItems);
  });

  it('reports a read that throws and changes no byte', async () => {
    const { store, storage, initialItems } = await launchDamagedStore((damagedStorage) => {
      damagedStorage.shouldFailRead = (readKey) => readKey === key;
    });

    expect(selectReadFailures(store.getState())).toEqual([{ name, reason: 'readFailed' }]);
    expect(storage.items).toEqual(initialItems);
  });
});

describe('launchApp', () => {
  it('writes nothing on a fresh install', async () => {
    const services = createTestServices();

    const store = await launchStore(services);

    expect(selectLoadStatus(store.getState())).toBe('ready');
    expect(services.storage.items.size).toBe(0);
  });

  it.each(['plan', 'completions'] as const)(
    'reports %s missing beside data that needs it',
    async (name) => {
      const { store } = await launchDamagedStore(({ items }) => items.delete(getStorageKey(name)));

      expect(selectReadFailures(store.getState())).toEqual([{ name, reason: 'missing' }]);
    },
  );

  it('refuses every commit, and leaves a pending journal, while the plan is missing', async () => {
    const { services } = await createServicesWithPendingJournal();
    const { store, storage, initialItems } = await launchDamagedStore(
      ({ items }) => items.delete('sledline/plan'),
      services,
    );

    await store.dispatch(commitAction(goalTimeSet({ format: 'full', goalSec: 5000 })));

    expect(selectLoadStatus(store.getState())).toBe('unreadable');
    expect(storage.items).toEqual(initialItems);
  });

  it('loads everything on a second attempt once reads succeed', async () => {
    const { store, storage } = await launchDamagedStore((damagedStorage) => {
      damagedStorage.shouldFailRead = () => true;
    });
    storage.shouldFailRead = () => false;

    await store.dispatch(launchApp());

    expect(selectCollections(store.getState())).toEqual(SAMPLE_COLLECTIONS);
  });

  it('awards the badges that the stored history has earned', async () => {
    const { store } = await launchDamagedStore(({ items }) =>
      items.delete('sledline/achievements'),
    );

    expect(selectCollections(store.getState()).achievements).toMatchObject([
      { id: 'first_session' },
      { id: 'first_race' },
    ]);
  });

  it('shows a journalled change, and no notice, when the checkpoint fails again', async () => {
    const { services, confirmed } = await createServicesWithPendingJournal();
    services.storage.shouldFailWrite = () => true;

    const store = await launchStore(services);

    expect(selectCollections(store.getState())).toEqual(confirmed);
    expect(store.getState().notice).toBeNull();
  });
});

describe('resetUnreadableData', () => {
  it.each(COLLECTION_NAMES.filter((name) => name !== 'completions' && name !== 'achievements'))(
    'clears %s and nothing else',
    async (name) => {
      const { store } = await launchDamagedStore(({ items }) =>
        items.set(getStorageKey(name), TRUNCATED_TEXT),
      );

      await store.dispatch(resetUnreadableData());

      expect(selectCollections(store.getState())).toEqual({
        ...SAMPLE_COLLECTIONS,
        [name]: EMPTY_COLLECTIONS[name],
      });
    },
  );

  it('clears the weight entries with the completions', async () => {
    const { store } = await launchDamagedStore(({ items }) =>
      items.set('sledline/completions', TRUNCATED_TEXT),
    );

    await store.dispatch(resetUnreadableData());

    expect(selectCollections(store.getState())).toEqual({
      ...SAMPLE_COLLECTIONS,
      completions: [],
      weightEntries: [],
    });
  });

  it('keeps an item that has become readable', async () => {
    const { store, storage } = await launchDamagedStore((damagedStorage) => {
      damagedStorage.shouldFailRead = () => true;
    });
    storage.shouldFailRead = () => false;

    await store.dispatch(resetUnreadableData());

    expect(selectCollections(store.getState())).toEqual(SAMPLE_COLLECTIONS);
  });

  it('asks again about an item that was not listed when the athlete confirmed', async () => {
    const { store, storage } = await launchDamagedStore(({ items }) =>
      items.set('sledline/goalTimes', TRUNCATED_TEXT),
    );
    storage.items.set('sledline/raceResults', TRUNCATED_TEXT);

    await store.dispatch(resetUnreadableData());

    expect(selectReadFailures(store.getState())).toEqual([
      { name: 'raceResults', reason: 'corrupt' },
    ]);
  });

  it('clears nothing beside data from a newer version', async () => {
    const { store, storage, initialItems } = await launchDamagedStore(({ items }) =>
      items.set('sledline/plan', NEWER_TEXT).set('sledline/goalTimes', TRUNCATED_TEXT),
    );

    await store.dispatch(resetUnreadableData());

    expect(storage.items).toEqual(initialItems);
  });

  it('does not report the plan as missing again while it is being set up', async () => {
    const { store } = await launchDamagedStore(({ items }) => items.delete('sledline/plan'));
    await store.dispatch(resetUnreadableData());

    await store.dispatch(loadCollections());

    expect(selectLoadStatus(store.getState())).toBe('ready');
  });

  it('keeps a completion that is pending in the journal', async () => {
    const { services, confirmed } = await createServicesWithPendingJournal();
    const { store } = await launchDamagedStore(
      ({ items }) => items.set('sledline/sessionDrafts', TRUNCATED_TEXT),
      services,
    );

    await store.dispatch(resetUnreadableData());

    expect(selectCollections(store.getState())).toEqual(confirmed);
  });

  it('loses only the unwritten part of the latest change with a corrupt journal', async () => {
    const { services, confirmed } = await createServicesWithPendingJournal();
    const { store } = await launchDamagedStore(
      ({ items }) => items.set('sledline/journal', TRUNCATED_TEXT),
      services,
    );

    await store.dispatch(resetUnreadableData());

    expect(selectCollections(store.getState())).toEqual({
      ...SAMPLE_COLLECTIONS,
      completions: confirmed.completions,
    });
  });

  it('shows a notice when the removal fails', async () => {
    const { store, storage } = await launchDamagedStore(({ items }) =>
      items.set('sledline/plan', TRUNCATED_TEXT),
    );
    storage.shouldFailWrite = () => true;

    await store.dispatch(resetUnreadableData());

    expect(store.getState().notice?.message).toMatch(/Couldn’t reset/);
  });
});
