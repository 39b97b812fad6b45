import fc from 'fast-check';

import { collectionsArbitrary } from '@test/durability/collectionsArbitrary';
import { createFaultAtWrite, FaultyKeyValueStore } from '@test/durability/FaultyKeyValueStore';
import { loadFromDisk } from '@test/durability/loadFromDisk';
import { FakeKeyValueStore } from '@test/fakes/FakeKeyValueStore';

import { Repository } from './Repository';

const PARAMETERS = { seed: 2027, numRuns: 100 };

it('reads back exactly what was written over any earlier data', async () => {
  const property = fc.asyncProperty(
    collectionsArbitrary,
    collectionsArbitrary,
    async (earlier, expected) => {
      const storage = new FakeKeyValueStore();
      const repository = new Repository(storage);

      await repository.updateCollections(() => earlier);
      await repository.updateCollections(() => expected);

      expect(await loadFromDisk(storage.items)).toEqual(expected);
    },
  );

  await fc.assert(property, PARAMETERS);
});

it('reads back exactly what reached only the journal', async () => {
  const property = fc.asyncProperty(collectionsArbitrary, async (expected) => {
    const storage = new FaultyKeyValueStore();
    storage.faults = createFaultAtWrite(1, { outcome: 'discarded', isFatal: true });

    await new Repository(storage).updateCollections(() => expected);

    expect(await loadFromDisk(storage.items)).toEqual(expected);
  });

  await fc.assert(property, PARAMETERS);
});
