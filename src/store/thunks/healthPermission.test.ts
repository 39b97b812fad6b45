import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { flushPromises, launchStore } from '@test/support/launchStore';

import { enableHealthSync } from './healthPermission';
import { selectPlan } from '../selectors/stored';

function createServices({ healthSync }: { healthSync: boolean }) {
  return createTestServices({ collections: buildHistory({ healthSync }) });
}

describe('enableHealthSync', () => {
  it('turns sync on when permission is granted', async () => {
    const store = await launchStore(createServices({ healthSync: false }));

    expect(await store.dispatch(enableHealthSync())).toBeNull();
    expect(selectPlan(store.getState()).healthSync).toBe(true);
  });

  it.each(['denied', 'notInstalled', 'unsupported'] as const)(
    'keeps sync off when permission is %s',
    async (permission) => {
      const services = createServices({ healthSync: false });
      services.health.permission = permission;
      const store = await launchStore(services);

      expect(await store.dispatch(enableHealthSync())).toBe(permission);
      expect(selectPlan(store.getState()).healthSync).toBe(false);
    },
  );

  it('dismisses the warning about an earlier revocation', async () => {
    const services = createServices({ healthSync: true });
    jest.spyOn(services.health, 'getPermission').mockResolvedValueOnce('denied');
    const store = await launchStore(services);

    await store.dispatch(enableHealthSync());

    expect(store.getState().notice).toBeNull();
  });

  it('keeps sync off when the request throws', async () => {
    const services = createServices({ healthSync: false });
    jest.spyOn(services.health, 'requestPermission').mockRejectedValue(new Error('Timed out.'));
    const store = await launchStore(services);

    expect(await store.dispatch(enableHealthSync())).toBe('unreachable');
    expect(selectPlan(store.getState()).healthSync).toBe(false);
  });
});

describe('verifyHealthSync', () => {
  it.each([
    ['denied', /no longer lets Sledline save workouts/],
    ['notInstalled', /missing or out of date/],
    ['unsupported', /isn’t available on this device/],
  ] as const)(
    'turns sync off at launch, and says why, when permission is %s',
    async (permission, message) => {
      const services = createServices({ healthSync: true });
      services.health.permission = permission;

      const store = await launchStore(services);

      expect(selectPlan(store.getState()).healthSync).toBe(false);
      expect(store.getState().notice?.message).toMatch(message);
    },
  );

  it('detects a revocation on resume', async () => {
    const services = createServices({ healthSync: true });
    const store = await launchStore(services);

    services.health.permission = 'denied';
    services.clock.resumeAt('2027-01-11T10:00');
    await flushPromises();

    expect(selectPlan(store.getState()).healthSync).toBe(false);
  });

  it('keeps sync on when the store does not respond', async () => {
    const services = createServices({ healthSync: true });
    jest.spyOn(services.health, 'getPermission').mockRejectedValue(new Error('Timed out.'));

    const store = await launchStore(services);

    expect(selectPlan(store.getState()).healthSync).toBe(true);
  });

  it('does not query the store with sync off', async () => {
    const services = createServices({ healthSync: false });
    const getPermission = jest.spyOn(services.health, 'getPermission');

    await launchStore(services);

    expect(getPermission).not.toHaveBeenCalled();
  });
});
