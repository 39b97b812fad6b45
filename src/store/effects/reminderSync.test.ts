import type { UnknownAction } from '@reduxjs/toolkit';

import { getStorageKey } from '@/storage/keys';
import { buildHistory, type HistoryOptions } from '@dev/scenarios/buildHistory';
import { createDeferred } from '@test/support/createDeferred';
import { createTestServices } from '@test/support/createTestServices';
import { flushPromises, launchStore } from '@test/support/launchStore';
import { commitAndFlush, completeFirstSession } from '@test/support/storeActions';
import { setTimeZone } from '@test/support/timeZones';

import { allDataDeleted, completionEdited, completionUndone, cycleStarted } from '../events';
import { selectReminderPermission } from '../selectors/device';
import { settingsChanged } from '../slices/plan';
import { draftEdited } from '../slices/sessionDrafts';

/** An hour before the first reminder of the plan. */
const LAUNCH_TIME = '2027-01-11T06:00';

async function launchWithReminders(options?: HistoryOptions) {
  const collections = buildHistory({ remindersOn: true, ...options });
  const services = createTestServices({ collections, now: LAUNCH_TIME });
  return { services, ...services, store: await launchStore(services) };
}

describe('reminder sync', () => {
  it('schedules 14 days at launch, without prompting for permission', async () => {
    const { services, reminders } = await launchWithReminders();
    const requestPermission = jest.spyOn(reminders, 'requestPermission');

    await launchStore(services);

    expect(reminders.scheduled).toHaveLength(8);
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it.each<[string, UnknownAction, string, string]>([
    ['the time', settingsChanged({ reminderTime: '18:30' }), '2027-01-11T18:30', 'full-w01-d1'],
    ['the tier', settingsChanged({ tier: 'half' }), '2027-01-11T07:00', 'half-w01-d1'],
    [
      'the days',
      settingsChanged({ trainingDays: [0, 3, 4, 5] }),
      '2027-01-13T07:00',
      'full-w01-d1',
    ],
    [
      'the cycle',
      cycleStarted({ cycleNumber: 2, tier: 'full', startDate: '2027-01-18' }),
      '2027-01-18T07:00',
      'full-w01-d1',
    ],
  ])('reschedules after a change of %s', async (_name, action, fireAt, sessionTemplateId) => {
    const { store, reminders } = await launchWithReminders();

    await commitAndFlush(store, action);

    expect(reminders.scheduled[0]).toMatchObject({ fireAt: new Date(fireAt), sessionTemplateId });
  });

  it('cancels today’s reminder when its session is completed first', async () => {
    const { store, reminders } = await launchWithReminders();

    await completeFirstSession(store);

    expect(reminders.scheduled[0]?.fireAt).toEqual(new Date('2027-01-12T07:00'));
  });

  it('restores today’s reminder after an undo', async () => {
    const { store, reminders } = await launchWithReminders();
    const { id } = await completeFirstSession(store);

    await commitAndFlush(store, completionUndone({ completionId: id }));

    expect(reminders.scheduled[0]?.fireAt).toEqual(new Date('2027-01-11T07:00'));
  });

  it('schedules nothing for today when turned on after the time', async () => {
    const { store, reminders, clock } = await launchWithReminders({ remindersOn: false });
    clock.resumeAt('2027-01-11T09:00');

    await commitAndFlush(store, settingsChanged({ remindersOn: true }));

    expect(reminders.scheduled[0]?.fireAt).toEqual(new Date('2027-01-12T07:00'));
  });

  it.each([
    ['reminders are turned off', settingsChanged({ remindersOn: false })],
    ['all data is deleted', allDataDeleted()],
  ])('cancels every reminder when %s', async (_name, action) => {
    const { store, reminders } = await launchWithReminders();

    await commitAndFlush(store, action);

    expect(reminders.scheduled).toEqual([]);
  });

  it.each<[string, (completionId: string) => UnknownAction]>([
    [
      'typing a note',
      () =>
        draftEdited({
          key: { cycleNumber: 1, sessionTemplateId: 'full-w01-d2' },
          patch: { note: 'a' },
        }),
    ],
    [
      'editing a logged note',
      (completionId) => completionEdited({ completionId, note: 'a', weights: [] }),
    ],
    ['changing units', () => settingsChanged({ units: 'lb' })],
  ])('reschedules nothing after %s', async (_name, createAction) => {
    const { store, reminders } = await launchWithReminders();
    const { id } = await completeFirstSession(store);
    const cancelAll = jest.spyOn(reminders, 'cancelAll');

    await commitAndFlush(store, createAction(id));

    expect(cancelAll).not.toHaveBeenCalled();
  });

  it('keeps one reminder per day when five changes overlap a slow scheduler', async () => {
    const { store, reminders } = await launchWithReminders();
    const delay = createDeferred();
    const schedule = reminders.schedule.bind(reminders);
    jest
      .spyOn(reminders, 'schedule')
      .mockImplementation((list) => delay.promise.then(() => schedule(list)));

    for (const reminderTime of ['08:00', '09:00', '10:00', '11:00', '12:00']) {
      await commitAndFlush(store, settingsChanged({ reminderTime }));
    }
    delay.resolve();
    await flushPromises();

    expect(reminders.scheduled.map(({ fireAt }) => fireAt)).toEqual(
      [11, 12, 14, 16, 18, 19, 21, 23].map((day) => new Date(`2027-01-${day}T12:00`)),
    );
  });

  it('extends the 14 days on resume', async () => {
    const { reminders, clock } = await launchWithReminders();

    clock.resumeAt('2027-01-20T12:00');
    await flushPromises();

    expect(reminders.scheduled.at(-1)?.fireAt).toEqual(new Date('2027-02-02T07:00'));
  });

  it('moves reminders to the new local time on resume after a flight', async () => {
    setTimeZone('Europe/London');
    const { reminders, clock } = await launchWithReminders();

    setTimeZone('Asia/Kolkata');
    clock.resumeAt(clock.getNow());
    await flushPromises();

    expect(reminders.scheduled[0]?.fireAt).toEqual(new Date('2027-01-12T07:00+05:30'));
  });

  it('schedules nothing once permission is revoked', async () => {
    const { store, reminders, clock } = await launchWithReminders();

    reminders.permission = 'denied';
    clock.resumeAt(LAUNCH_TIME);
    await flushPromises();

    expect(selectReminderPermission(store.getState())).toBe('denied');
    expect(reminders.scheduled).toEqual([]);
  });

  it('warns when scheduling fails', async () => {
    const { store, reminders } = await launchWithReminders();
    reminders.shouldFail = true;

    await commitAndFlush(store, settingsChanged({ reminderTime: '08:00' }));

    expect(store.getState().notice?.message).toMatch(/Couldn’t update your reminders/);
  });

  it('recovers from a failure on the next resume', async () => {
    const { store, reminders, clock } = await launchWithReminders();
    jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('schedule failed.'));
    await commitAndFlush(store, settingsChanged({ reminderTime: '08:00' }));

    clock.resumeAt(LAUNCH_TIME);
    await flushPromises();

    expect(reminders.scheduled).toHaveLength(8);
    expect(store.getState().notice).toBeNull();
  });

  it('leaves reminders untouched while the plan is unreadable', async () => {
    const { services, store, reminders, storage } = await launchWithReminders();
    store.stopEffects();
    storage.items.set(getStorageKey('plan'), '{');

    await launchStore(services);

    expect(reminders.scheduled).toHaveLength(8);
  });
});
