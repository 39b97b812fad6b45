import { buildHistory } from '@dev/scenarios/buildHistory';
import type { FakeHealthStore } from '@test/fakes/FakeHealthStore';
import { createDeferred } from '@test/support/createDeferred';
import { createTestServices } from '@test/support/createTestServices';
import { flushPromises, launchStore } from '@test/support/launchStore';
import { commitAndFlush, completeFirstSession } from '@test/support/storeActions';

import type { AppStore } from '../createAppStore';
import { allDataDeleted, completionUndone } from '../events';
import { selectCompletions, selectPlan } from '../selectors/stored';
import { settingsChanged } from '../slices/plan';

async function launchWithSync({ healthSync = true } = {}) {
  const services = createTestServices({ collections: buildHistory({ healthSync }) });
  return { services, ...services, store: await launchStore(services) };
}

async function completeAndUndo(store: AppStore) {
  const { id } = await completeFirstSession(store);
  await commitAndFlush(store, completionUndone({ completionId: id }));
}

/** Holds the next write in flight until the returned function is called. */
function delayNextWrite(health: FakeHealthStore) {
  const delay = createDeferred();
  const saveWorkout = health.saveWorkout.bind(health);
  jest
    .spyOn(health, 'saveWorkout')
    .mockImplementationOnce((workout) => delay.promise.then(() => saveWorkout(workout)));
  return async () => {
    delay.resolve();
    await flushPromises();
  };
}

/** The next write reaches the store and never resolves, as when the app is killed. */
function interruptNextWrite(health: FakeHealthStore) {
  const saveWorkout = health.saveWorkout.bind(health);
  jest
    .spyOn(health, 'saveWorkout')
    .mockImplementationOnce((workout) => saveWorkout(workout).then(() => new Promise(() => {})));
}

describe('writing a workout', () => {
  it('stores the sample id', async () => {
    const { store, health } = await launchWithSync();

    const completion = await completeFirstSession(store);

    expect(health.workouts).toMatchObject([
      { sampleId: 'sample-1', end: new Date(completion.completedAt) },
    ]);
    expect(completion).toMatchObject({ healthSampleId: 'sample-1', healthWritePending: false });
  });

  it('never writes a session that was completed with sync off', async () => {
    const { services, store, health } = await launchWithSync({ healthSync: false });
    await completeFirstSession(store);

    await commitAndFlush(store, settingsChanged({ healthSync: true }));
    await launchStore(services);

    expect(health.workouts).toEqual([]);
  });

  it('does not delay the completion', async () => {
    const { store, health } = await launchWithSync();
    delayNextWrite(health);

    expect(await completeFirstSession(store)).toMatchObject({ healthWritePending: true });
  });

  it('writes once for a double tap', async () => {
    const { store, health } = await launchWithSync();

    await Promise.all([completeFirstSession(store), completeFirstSession(store)]);

    expect(health.workouts).toMatchObject([{ sampleId: 'sample-1' }]);
  });

  it('turns sync off if permission was revoked', async () => {
    const { store, health } = await launchWithSync();
    health.permission = 'denied';

    await completeFirstSession(store);

    expect(selectPlan(store.getState()).healthSync).toBe(false);
  });
});

describe('retrying a write', () => {
  async function launchWithFailedWrite() {
    const app = await launchWithSync();
    jest.spyOn(app.health, 'saveWorkout').mockRejectedValueOnce(new Error('saveWorkout failed.'));
    await completeFirstSession(app.store);
    return app;
  }

  it('writes the workout at the next launch', async () => {
    const { services, health } = await launchWithFailedWrite();

    const store = await launchStore(services);

    expect(health.workouts).toHaveLength(1);
    expect(selectCompletions(store.getState())).toMatchObject([{ healthSampleId: 'sample-1' }]);
  });

  it('does not retry on resume', async () => {
    const { health, clock } = await launchWithFailedWrite();

    clock.resumeAt('2027-01-12T09:00');
    await flushPromises();

    expect(health.workouts).toEqual([]);
  });

  it('retries only once', async () => {
    const { services, health } = await launchWithFailedWrite();
    health.shouldFail = true;

    await launchStore(services);
    await launchStore(services);

    expect(health.saveWorkout).toHaveBeenCalledTimes(2);
  });

  it('warns when the retry fails too', async () => {
    const { services, health } = await launchWithFailedWrite();
    health.shouldFail = true;

    const store = await launchStore(services);

    expect(store.getState().notice?.message).toMatch(/Couldn’t save your 11 January workout/);
  });

  it('does not retry after sync is turned off', async () => {
    const { services, store, health } = await launchWithFailedWrite();
    await commitAndFlush(store, settingsChanged({ healthSync: false }));

    await launchStore(services);

    expect(health.workouts).toEqual([]);
  });

  it('leaves one workout when the interrupted write had reached the store', async () => {
    const { services, store, health } = await launchWithSync();
    interruptNextWrite(health);
    await completeFirstSession(store);

    await launchStore(services);

    expect(health.workouts).toMatchObject([{ sampleId: 'sample-2' }]);
  });
});

describe('removing a workout', () => {
  it('removes it on undo, even with sync since turned off', async () => {
    const { store, health } = await launchWithSync();
    const { id } = await completeFirstSession(store);
    await commitAndFlush(store, settingsChanged({ healthSync: false }));

    await commitAndFlush(store, completionUndone({ completionId: id }));

    expect(health.workouts).toEqual([]);
  });

  it('leaves one workout after complete, undo and complete', async () => {
    const { store, health } = await launchWithSync();
    await completeAndUndo(store);

    await completeFirstSession(store);

    expect(health.workouts).toMatchObject([{ sampleId: 'sample-2' }]);
  });

  it('removes a workout whose write was in flight at the undo', async () => {
    const { store, health } = await launchWithSync();
    const finishWrite = delayNextWrite(health);
    await completeAndUndo(store);

    await finishWrite();

    expect(health.saveWorkout).toHaveBeenCalledTimes(1);
    expect(health.workouts).toEqual([]);
  });

  it('leaves one workout when undo and complete both overlap the first write', async () => {
    const { store, health } = await launchWithSync();
    const finishWrite = delayNextWrite(health);
    await completeAndUndo(store);
    await completeFirstSession(store);

    await finishWrite();

    expect(health.workouts).toMatchObject([{ sampleId: 'sample-2' }]);
  });

  it('still undoes, and warns, when the removal fails', async () => {
    const { store, health } = await launchWithSync();
    jest.spyOn(health, 'deleteWorkout').mockRejectedValue(new Error('deleteWorkout failed.'));

    await completeAndUndo(store);

    expect(selectCompletions(store.getState())).toEqual([]);
    expect(store.getState().notice?.message).toMatch(/Couldn’t remove your 11 January workout/);
  });

  it('replaces the workout that a failed removal left behind', async () => {
    const { store, health } = await launchWithSync();
    const deleteWorkout = jest
      .spyOn(health, 'deleteWorkout')
      .mockRejectedValue(new Error('deleteWorkout failed.'));
    await completeAndUndo(store);
    deleteWorkout.mockRestore();

    await completeFirstSession(store);

    expect(health.workouts).toMatchObject([{ sampleId: 'sample-2' }]);
  });

  it('keeps workouts when all data is deleted', async () => {
    const { store, health } = await launchWithSync();
    await completeFirstSession(store);

    await commitAndFlush(store, allDataDeleted());

    expect(health.workouts).toHaveLength(1);
  });
});
