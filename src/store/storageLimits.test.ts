import { encodeEnvelope, MAX_VALUE_BYTES } from '@/storage/envelope';
import { SESSIONS_PER_CYCLE } from '@/types/plan';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { launchSampleStore } from '@test/durability/launchSampleStore';
import { loadFromDisk } from '@test/durability/loadFromDisk';
import { completeSampleSession, SAMPLE_COLLECTIONS } from '@test/durability/sampleCollections';

import { allDataDeleted, completionUndone } from './events';
import { selectCollections } from './selectors/stored';
import { goalTimeSet } from './slices/goalTimes';
import { commitAction } from './thunks/commitAction';

const FIRST_COMPLETION = SAMPLE_COLLECTIONS.completions[0]!;

function undoFirstCompletion() {
  return commitAction(completionUndone({ completionId: FIRST_COMPLETION.id }));
}

function launchAtSizeLimit() {
  const { completions } = SAMPLE_COLLECTIONS;
  const padding = 'a'.repeat(MAX_VALUE_BYTES - encodeEnvelope('completions', completions).length);
  const paddedCompletion = { ...FIRST_COMPLETION, note: FIRST_COMPLETION.note + padding };
  return launchSampleStore({
    ...SAMPLE_COLLECTIONS,
    completions: [paddedCompletion, ...completions.slice(1)],
  });
}

async function launchAtQuota() {
  const app = await launchSampleStore();
  app.storage.quota = app.storage.getUsage();
  return app;
}

describe.each([
  ['a collection at the size limit', launchAtSizeLimit, /more than Sledline can store/],
  ['storage at its quota', launchAtQuota, /out of space/],
])('with %s', (_description, launchAtLimit, expectedMessage) => {
  it('refuses a completion, says why and changes no byte', async () => {
    const { store, storage } = await launchAtLimit();
    const initialItems = new Map(storage.items);

    await store.dispatch(completeSampleSession());

    expect(store.getState().notice?.message).toMatch(expectedMessage);
    expect(storage.items).toEqual(initialItems);
  });

  it('deletes a log entry with its weights', async () => {
    const { store, storage } = await launchAtLimit();

    await store.dispatch(undoFirstCompletion());

    expect([...storage.items.values()].join()).not.toContain(FIRST_COMPLETION.id);
    expect(await loadFromDisk(storage.items)).toEqual(selectCollections(store.getState()));
  });

  it('deletes all data', async () => {
    const { store, storage } = await launchAtLimit();

    await store.dispatch(commitAction(allDataDeleted()));

    expect([...storage.items.keys()]).toEqual([]);
  });
});

it('can delete a log entry however little room the last saves have left', async () => {
  for (let freeSpace = 0; freeSpace <= 1500; freeSpace += 50) {
    const { store, storage } = await launchAtQuota();
    storage.quota += freeSpace;
    await store.dispatch(completeSampleSession(4));
    await store.dispatch(commitAction(goalTimeSet({ format: 'half', goalSec: 10_000 })));

    expect(await store.dispatch(undoFirstCompletion())).toBe(true);
    expect(await loadFromDisk(storage.items)).toEqual(selectCollections(store.getState()));
  }
});

describe('the years of training that docs/storage.md says fit in one value', () => {
  const sessionCount = 4 * SESSIONS_PER_CYCLE;

  function countYears(recordsPerYear: unknown[]): number {
    return Math.floor(MAX_VALUE_BYTES / Buffer.byteLength(JSON.stringify(recordsPerYear)));
  }

  it.each([
    { tier: 'full', yearCount: 28 },
    { tier: 'half', yearCount: 40 },
  ] as const)('are $yearCount for every weight of the $tier tier', ({ tier, yearCount }) => {
    expect(countYears(buildHistory({ tier, sessionCount }).weightEntries)).toBe(yearCount);
  });

  it.each([
    { noteByteCount: 100, yearCount: 25 },
    { noteByteCount: 1000, yearCount: 7 },
    { noteByteCount: 3000, yearCount: 3 },
  ])(
    'are $yearCount for completions with $noteByteCount-byte notes',
    ({ noteByteCount, yearCount }) => {
      const completions = buildHistory({ sessionCount }).completions.map((completion) => ({
        ...completion,
        note: 'a'.repeat(noteByteCount),
        healthSampleId: completion.id,
      }));

      expect(countYears(completions)).toBe(yearCount);
    },
  );
});
