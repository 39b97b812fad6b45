import { launchSampleStore } from '@test/durability/launchSampleStore';
import { loadFromDisk } from '@test/durability/loadFromDisk';
import { completeSampleSession, SAMPLE_COLLECTIONS } from '@test/durability/sampleCollections';
import { flushPromises } from '@test/support/launchStore';

import { commitAction } from './commitAction';
import { selectCollections } from '../selectors/stored';
import { healthStatusChanged } from '../slices/completions';
import { goalTimeSet } from '../slices/goalTimes';

function saveGoalTime(goalSec: number) {
  return commitAction(goalTimeSet({ format: 'full', goalSec }));
}

describe('a save that fails', () => {
  async function failToCompleteSession() {
    const { store, storage } = await launchSampleStore();
    storage.shouldFailWrite = () => true;
    const isSaved = await store.dispatch(completeSampleSession());
    storage.shouldFailWrite = () => false;
    return { store, storage, isSaved };
  }

  it('is reported to the caller and in a notice', async () => {
    const { store, isSaved } = await failToCompleteSession();

    expect(isSaved).toBe(false);
    expect(store.getState().notice?.message).toMatch(/Couldn’t save/);
  });

  it('leaves the store as it was, with the draft', async () => {
    const { store } = await failToCompleteSession();

    expect(selectCollections(store.getState())).toEqual(SAMPLE_COLLECTIONS);
  });

  it('can be retried, which clears the notice', async () => {
    const { store, storage } = await failToCompleteSession();

    await store.dispatch(completeSampleSession());

    expect((await loadFromDisk(storage.items)).completions).toHaveLength(3);
    expect(store.getState().notice).toBeNull();
  });

  it('keeps its notice when a background save succeeds', async () => {
    const { store } = await failToCompleteSession();
    const { id } = SAMPLE_COLLECTIONS.completions[0]!;

    await store.dispatch(
      commitAction(healthStatusChanged({ id, healthSampleId: 'a', healthWritePending: false })),
    );

    expect(store.getState().notice?.kind).toBe('saveFailure');
  });
});

describe('a slow write', () => {
  async function startSlowWrite() {
    const { store, storage } = await launchSampleStore();
    let finishWrite = () => {};
    jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise<void>((resolve) => (finishWrite = resolve));
      storage.items.set(key, value);
    });
    void store.dispatch(saveGoalTime(5000));
    await flushPromises();
    return { store, storage, finishWrite };
  }

  it('is not shown as saved before it finishes', async () => {
    const { store } = await startSlowWrite();

    expect(selectCollections(store.getState())).toEqual(SAMPLE_COLLECTIONS);
  });

  it('lands before a write that was started later', async () => {
    const { store, storage, finishWrite } = await startSlowWrite();
    void store.dispatch(saveGoalTime(4900));
    await flushPromises();

    finishWrite();
    await flushPromises();

    expect((await loadFromDisk(storage.items)).goalTimes.full).toBe(4900);
  });
});
