import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { launchStore } from '@test/support/launchStore';

import { selectRacePaceSecPerKm, selectRaceTargets } from './races';

async function loadStateWithFullGoal() {
  const collections = { ...buildHistory(), goalTimes: { full: 5400, half: null } };
  return (await launchStore(createTestServices({ collections }))).getState();
}

describe('selectRacePaceSecPerKm', () => {
  it('is the mean of the run targets', async () => {
    expect(selectRacePaceSecPerKm(await loadStateWithFullGoal(), 'full')).toBe(326);
  });

  it('is null for a format with no goal set', async () => {
    expect(selectRacePaceSecPerKm(await loadStateWithFullGoal(), 'half')).toBeNull();
  });
});

describe('selectRaceTargets', () => {
  it('uses the default goal for a format with none set', async () => {
    expect(selectRaceTargets(await loadStateWithFullGoal(), 'half').goal.totalSec).toBe(2700);
  });
});
