import { getSessionTemplate } from '@/data/programme';
import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { launchStore } from '@test/support/launchStore';

import type { AppStore } from './createAppStore';
import { completionUndone } from './events';
import { reduceCollections } from './reduceCollections';
import { selectAchievements, selectCompletionBadges } from './selectors/achievements';
import { selectCompletions } from './selectors/stored';
import { draftEdited } from './slices/sessionDrafts';
import { commitAction } from './thunks/commitAction';
import { completeSession } from './thunks/completions';
import { unlockAchievements } from './unlockAchievements';

async function launchWithHistory(sessionCount: number) {
  const services = createTestServices({ collections: buildHistory({ sessionCount }) });
  return { services, store: await launchStore(services) };
}

async function completeFirstSession(store: AppStore) {
  const template = getSessionTemplate('full', 1, 1);
  await store.dispatch(completeSession(template, { note: '', weightsKg: {} }));
  return selectCompletions(store.getState())[0]!;
}

describe('unlocking achievements', () => {
  it('saves an unlock with the completion that earned it', async () => {
    const { services, store } = await launchWithHistory(0);
    const { completedAt } = await completeFirstSession(store);

    const relaunchedStore = await launchStore(services);

    expect(selectAchievements(relaunchedStore.getState())).toEqual([
      { id: 'first_session', unlockedAt: completedAt },
    ]);
  });

  it('unlocks nothing when the completion cannot be saved', async () => {
    const { services, store } = await launchWithHistory(0);
    services.storage.shouldFailWrite = () => true;

    await completeFirstSession(store);

    expect(selectAchievements(store.getState())).toEqual([]);
  });

  it('does not unlock a badge again after an undo', async () => {
    const { services, store } = await launchWithHistory(0);
    const first = await completeFirstSession(store);
    await store.dispatch(commitAction(completionUndone({ completionId: first.id })));
    services.clock.resumeAt('2027-01-12T09:00');

    const second = await completeFirstSession(store);

    expect(selectAchievements(store.getState())).toEqual([
      { id: 'first_session', unlockedAt: first.completedAt },
    ]);
    expect(selectCompletionBadges(store.getState(), second)).toEqual([]);
  });

  it('unlocks at launch what the stored history has earned', async () => {
    const { store } = await launchWithHistory(1);
    expect(selectAchievements(store.getState())).toMatchObject([{ id: 'first_session' }]);
  });

  it('does not evaluate the history for a draft edit', () => {
    const previous = buildHistory({ sessionCount: 1 });
    const key = { cycleNumber: 1, sessionTemplateId: 'full-w01-d2' };
    const action = draftEdited({ key, patch: { note: 'a' } });

    const { achievements } = unlockAchievements(reduceCollections(previous, action), {
      action,
      previous,
      now: new Date(),
    });

    expect(achievements).toEqual([]);
  });
});
