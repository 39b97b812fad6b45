import { type Collections, EMPTY_COLLECTIONS } from '@/types/collections';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';
import {
  createFaultAtWrite,
  FAILED_WRITE_OUTCOMES,
  FaultyKeyValueStore,
} from '@test/durability/FaultyKeyValueStore';
import { loadFromDisk } from '@test/durability/loadFromDisk';
import { SAMPLE_COLLECTIONS } from '@test/durability/sampleCollections';
import { encodeCollections } from '@test/support/encodeCollections';

import { Repository } from './Repository';

function changeOneCollection(collections: Collections): Collections {
  return { ...collections, goalTimes: { full: 5100, half: null } };
}

function changeTwoCollections(collections: Collections): Collections {
  return { ...collections, goalTimes: { full: 4800, half: null }, stopwatch: null };
}

async function openRepository() {
  const storage = new FaultyKeyValueStore(new Map(encodeCollections(SAMPLE_COLLECTIONS)));
  const repository = new Repository(storage);
  await repository.loadCollections();
  return { storage, repository };
}

describe('loadCollections', () => {
  it('reads empty storage as empty collections', async () => {
    expect(await loadFromDisk(new Map())).toEqual(EMPTY_COLLECTIONS);
  });

  it('returns the same object for a collection whose text has not changed', async () => {
    const { storage, repository } = await openRepository();
    const { completions } = await repository.loadCollections();

    await new Repository(storage).updateCollections(changeOneCollection);

    expect((await repository.loadCollections()).completions).toBe(completions);
  });

  it('applies a pending journal without writing', async () => {
    const { storage, repository } = await openRepository();
    storage.faults = createFaultAtWrite(1, { outcome: 'discarded', isFatal: true });
    const expected = await repository.updateCollections(changeTwoCollections);
    const disk = new Map(storage.items);

    expect(await loadFromDisk(disk)).toEqual(expected);
    expect(disk).toEqual(storage.items);
  });
});

describe('updateCollections', () => {
  it.each([
    { changeCount: 0, transform: (collections: Collections) => collections, expected: [] },
    { changeCount: 1, transform: changeOneCollection, expected: ['sledline/goalTimes'] },
    {
      changeCount: 2,
      transform: changeTwoCollections,
      expected: [
        'sledline/journal',
        'sledline/goalTimes',
        'sledline/stopwatch',
        'sledline/journal',
      ],
    },
  ])('writes only the keys needed for $changeCount changes', async ({ transform, expected }) => {
    const { storage, repository } = await openRepository();

    await repository.updateCollections(transform);

    expect(storage.writtenKeys).toEqual(expected);
  });

  it('reads nothing from a store that has no other writer', async () => {
    const { storage, repository } = await openRepository();
    const getItem = jest.spyOn(storage, 'getItem');

    await repository.updateCollections(changeTwoCollections);

    expect(getItem).not.toHaveBeenCalled();
  });

  it.each<Partial<Collections>>([
    { raceResults: [{ ...SAMPLE_RACE, totalSec: NaN }] },
    { goalTimes: { full: 0, half: null } },
  ])('rejects %j, which it could not read back, before any write', async (invalidValues) => {
    const { storage, repository } = await openRepository();

    const update = repository.updateCollections((current) => ({ ...current, ...invalidValues }));

    await expect(update).rejects.toThrow(/Invalid/);
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe.each(FAILED_WRITE_OUTCOMES)('after a failed write that is %s', (outcome) => {
  const fault = { outcome, isFatal: false };

  it.each([changeOneCollection, changeTwoCollections])(
    'the next update rolls back %p',
    async (transform) => {
      const { storage, repository } = await openRepository();
      storage.faults = [fault];
      await expect(repository.updateCollections(transform)).rejects.toThrow(outcome);

      await repository.updateCollections((collections) => collections);

      expect(await loadFromDisk(storage.items)).toEqual(SAMPLE_COLLECTIONS);
    },
  );

  it('a retry is not confirmed while writes still fail', async () => {
    const { storage, repository } = await openRepository();
    const discardStopwatch = (collections: Collections) => ({ ...collections, stopwatch: null });
    storage.faults = [fault, fault];

    await expect(repository.updateCollections(discardStopwatch)).rejects.toThrow(outcome);
    await expect(repository.updateCollections(discardStopwatch)).rejects.toThrow(outcome);
  });

  it.each([1, 2, 3])(
    'at index %i, the journal does not override a later update',
    async (writeIndex) => {
      const { storage, repository } = await openRepository();
      storage.faults = createFaultAtWrite(writeIndex, fault);
      await repository.updateCollections(changeTwoCollections);

      await repository.updateCollections(changeOneCollection);

      const expected = changeOneCollection(changeTwoCollections(SAMPLE_COLLECTIONS));
      expect(storage.items).toEqual(new Map(encodeCollections(expected)));
    },
  );
});
