import { buildHistory, SAMPLE_PLAN } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { launchStore } from '@test/support/launchStore';

import { resetUnreadableData } from './loading';
import { createPlan, type PlanChoices } from './plan';
import { selectPlan } from '../selectors/stored';

const CHOICES: PlanChoices = {
  tier: 'half',
  startDate: SAMPLE_PLAN.startDate,
  trainingDays: [0, 2, 3, 5],
  units: 'lb',
  division: 'pro_w',
  remindersOn: false,
};

describe('createPlan', () => {
  it('saves the choices as cycle 1, with the default settings', async () => {
    const store = await launchStore(createTestServices());

    await store.dispatch(createPlan(CHOICES));

    expect(selectPlan(store.getState())).toMatchObject({
      ...CHOICES,
      cycleNumber: 1,
      reminderTime: '07:00',
      healthSync: false,
    });
  });

  it('does not replace an existing plan', async () => {
    const store = await launchStore(createTestServices({ collections: buildHistory() }));

    await store.dispatch(createPlan(CHOICES));

    expect(selectPlan(store.getState())).toEqual(SAMPLE_PLAN);
  });

  it.each([
    { startDate: '2027-01-11', cycleNumber: 2 },
    { startDate: '2027-01-12', cycleNumber: 2 },
    { startDate: '2027-01-13', cycleNumber: 3 },
  ])(
    'beside a log that ends on 2027-01-12 in cycle 2, makes $startDate cycle $cycleNumber',
    async ({ startDate, cycleNumber }) => {
      const collections = { ...buildHistory({ sessionCount: 50 }), plan: null };
      const store = await launchStore(createTestServices({ collections }));
      await store.dispatch(resetUnreadableData());

      await store.dispatch(createPlan({ ...CHOICES, startDate }));

      expect(selectPlan(store.getState()).cycleNumber).toBe(cycleNumber);
    },
  );
});
