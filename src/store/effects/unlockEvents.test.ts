import { buildHistory } from '@dev/scenarios/buildHistory';
import { SAMPLE_RACE } from '@dev/scenarios/sampleRace';
import { createLogEntry } from '@test/support/createLogEntry';
import { createTestServices } from '@test/support/createTestServices';
import { launchStore } from '@test/support/launchStore';

import { sessionCompleted } from '../events';
import { subscribeToUnlocks } from './unlockEvents';
import { raceSaved } from '../slices/raceResults';
import { commitAction } from '../thunks/commitAction';

async function launchWithListener() {
  const store = await launchStore(createTestServices({ collections: buildHistory() }));
  const onUnlocked = jest.fn();
  store.dispatch(subscribeToUnlocks(onUnlocked));
  return { store, onUnlocked };
}

describe('subscribeToUnlocks', () => {
  it('reports the badge of the first race once', async () => {
    const { store, onUnlocked } = await launchWithListener();

    await store.dispatch(commitAction(raceSaved(SAMPLE_RACE)));
    await store.dispatch(commitAction(raceSaved({ ...SAMPLE_RACE, id: 'second-race' })));

    expect(onUnlocked).toHaveBeenCalledTimes(1);
    expect(onUnlocked).toHaveBeenCalledWith([expect.objectContaining({ id: 'first_race' })]);
  });

  it('does not report the badge of a completion', async () => {
    const { store, onUnlocked } = await launchWithListener();

    await store.dispatch(commitAction(sessionCompleted(createLogEntry())));

    expect(onUnlocked).not.toHaveBeenCalled();
  });
});
