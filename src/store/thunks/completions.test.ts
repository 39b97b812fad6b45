import { buildHistory } from '@dev/scenarios/buildHistory';
import { loadFromDisk } from '@test/durability/loadFromDisk';
import { completeSampleSession, SAMPLE_COLLECTIONS } from '@test/durability/sampleCollections';
import { createTestServices } from '@test/support/createTestServices';
import { launchStore } from '@test/support/launchStore';

import { editCompletion } from './completions';
import { selectLogEntries } from '../selectors/log';

describe('completeSession', () => {
  it('stores the completion and its weights under the local date', async () => {
    const services = createTestServices({ collections: buildHistory(), now: '2027-01-14T23:50' });
    const store = await launchStore(services);

    await store.dispatch(completeSampleSession());

    const { completions, weightEntries } = await loadFromDisk(services.storage.items);
    expect(completions).toMatchObject([
      { sessionTemplateId: 'full-w01-d3', cycleNumber: 1, note: 'Finished', date: '2027-01-14' },
    ]);
    expect(weightEntries).toMatchObject([
      {
        completionId: completions[0]?.id,
        exerciseId: 'sled_push',
        weightKg: 60,
        date: '2027-01-14',
      },
    ]);
  });

  it('stores one completion, one weight and one badge for a double tap', async () => {
    const services = createTestServices({ collections: buildHistory() });
    const store = await launchStore(services);

    await Promise.all([
      store.dispatch(completeSampleSession()),
      store.dispatch(completeSampleSession()),
    ]);

    const { completions, weightEntries, achievements } = await loadFromDisk(services.storage.items);
    expect([completions.length, weightEntries.length, achievements.length]).toEqual([1, 1, 1]);
  });
});

describe('editCompletion', () => {
  it('replaces the note and weights of one completion only', async () => {
    const store = await launchStore(createTestServices({ collections: SAMPLE_COLLECTIONS }));
    const [otherEntry, editedEntry] = selectLogEntries(store.getState());
    const { completion } = editedEntry!;

    await store.dispatch(
      editCompletion(completion, { note: 'Edited', weightsKg: { sled_pull: 45 } }),
    );

    expect(selectLogEntries(store.getState())).toMatchObject([
      otherEntry,
      {
        completion: { ...completion, note: 'Edited' },
        weights: [{ exerciseId: 'sled_pull', weightKg: 45, date: completion.date }],
      },
    ]);
  });
});
