import { buildHistory } from '@dev/scenarios/buildHistory';
import { createTestServices } from '@test/support/createTestServices';
import { launchStore } from '@test/support/launchStore';
import { completeFirstSession } from '@test/support/storeActions';
import { setTimeZone, TIME_ZONES } from '@test/support/timeZones';

import { selectCyclePosition, selectToday } from '../selectors/progress';
import { selectCompletions } from '../selectors/stored';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

async function launchAt(now: string) {
  const services = createTestServices({ collections: buildHistory(), now });
  return { store: await launchStore(services), clock: services.clock };
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe.each(TIME_ZONES)('date tracking in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('moves to the new week at midnight while the app stays open', async () => {
    const { store } = await launchAt('2027-01-17T23:59');

    jest.advanceTimersByTime(MINUTE_MS - 1);
    expect(selectCyclePosition(store.getState()).week).toBe(1);
    jest.advanceTimersByTime(1);
    expect(selectCyclePosition(store.getState()).week).toBe(2);
  });

  it('follows every midnight of a year', async () => {
    const { store } = await launchAt('2027-01-11T12:00');

    jest.advanceTimersByTime(365 * DAY_MS);

    expect(selectToday(store.getState())).toBe('2028-01-11');
  });

  it.each(['00:10', '23:50'])(
    'logs a session completed at %s under the local day',
    async (time) => {
      const { store } = await launchAt(`2027-01-12T${time}`);

      expect(await completeFirstSession(store)).toMatchObject({ date: '2027-01-12' });
    },
  );
});

describe('date tracking', () => {
  it('refreshes the date on resume', async () => {
    const { store, clock } = await launchAt('2027-01-11T09:00');

    clock.resumeAt('2027-01-20T08:00');

    expect(selectToday(store.getState())).toBe('2027-01-20');
  });

  it('changes the date when a clock change skips midnight', async () => {
    setTimeZone('America/Santiago');
    const { store } = await launchAt('2027-09-04T23:59');

    jest.advanceTimersByTime(MINUTE_MS);

    expect(selectToday(store.getState())).toBe('2027-09-05');
  });

  it('follows a flight across the date line without moving a logged date', async () => {
    setTimeZone('Pacific/Auckland');
    const { store, clock } = await launchAt('2027-01-12T09:00');
    await completeFirstSession(store);

    setTimeZone('Pacific/Honolulu');
    clock.resumeAt(clock.getNow());

    expect(selectToday(store.getState())).toBe('2027-01-11');
    expect(selectCompletions(store.getState())).toMatchObject([{ date: '2027-01-12' }]);
  });

  it('leaves no timer once stopped, even after a resume', async () => {
    const { store, clock } = await launchAt('2027-01-11T09:00');
    clock.resumeAt('2027-01-11T10:00');

    store.stopEffects();

    expect(jest.getTimerCount()).toBe(0);
  });
});
