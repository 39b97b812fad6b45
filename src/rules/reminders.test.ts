import dayjs from 'dayjs';

import type { Plan } from '@/types/plan';
import { buildHistory, SAMPLE_PLAN } from '@dev/scenarios/buildHistory';
import { setTimeZone, TIME_ZONES } from '@test/support/timeZones';

import { getCycleProgress } from './progress';
import { listReminders, type Reminder } from './reminders';

type Options = Partial<Plan> & { sessionCount?: number };

/** `now` is local time. The plan starts on Monday 11 January, with reminders at 07:00. */
function listRemindersAt(now: string, { sessionCount, ...planFields }: Options = {}): Reminder[] {
  const plan = { ...SAMPLE_PLAN, remindersOn: true, ...planFields };
  const progress = getCycleProgress(buildHistory({ sessionCount }).completions, plan.cycleNumber);
  return listReminders(plan, progress, new Date(now));
}

function listFireTimes(now: string, options?: Options): string[] {
  return listRemindersAt(now, options).map(({ fireAt }) => dayjs(fireAt).format('D MMM HH:mm'));
}

describe.each(TIME_ZONES)('listReminders in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('fires on each training day of the next 14 days', () => {
    expect(listFireTimes('2027-01-11T06:00')).toEqual(
      [11, 12, 14, 16, 18, 19, 21, 23].map((day) => `${day} Jan 07:00`),
    );
  });

  it('includes the 14th day and excludes the 15th, before the plan starts too', () => {
    expect(listFireTimes('2026-12-29T23:59')).toEqual(['11 Jan 07:00']);
  });

  it('skips today once the time has passed', () => {
    expect(listFireTimes('2027-01-11T09:00')[0]).toBe('12 Jan 07:00');
  });

  it('skips a time that is too close to schedule', () => {
    expect(listFireTimes('2027-01-11T06:59:59')[0]).toBe('12 Jan 07:00');
  });

  it('skips today when its session was completed before the time', () => {
    expect(listFireTimes('2027-01-11T06:45', { sessionCount: 1 })[0]).toBe('12 Jan 07:00');
  });

  it('skips later days whose sessions were completed early', () => {
    expect(listFireTimes('2027-01-11T06:45', { sessionCount: 3 })[0]).toBe('16 Jan 07:00');
  });

  it('stops after the last session of week 12', () => {
    expect(listFireTimes('2027-04-02T09:00')).toEqual(['3 Apr 07:00']);
  });

  it.each(['00:00', '23:59'])('keeps a reminder at %s on its own day', (reminderTime) => {
    expect(listFireTimes('2027-01-10T12:00', { reminderTime })[0]).toBe(`11 Jan ${reminderTime}`);
  });

  it.each(['2027-03-08', '2027-03-25', '2027-09-01', '2027-09-23', '2027-10-28'])(
    'keeps the local time across any clock change in the 14 days from %s',
    (startDate) => {
      const times = listFireTimes(`${startDate}T06:00`, { startDate, trainingDays: [0, 1, 3, 6] });

      expect(times).toEqual(Array(8).fill(expect.stringMatching(/ 07:00$/)));
    },
  );
});

describe('listReminders', () => {
  it('is empty with reminders off', () => {
    expect(listRemindersAt('2027-01-11T06:00', { remindersOn: false })).toEqual([]);
  });

  it('names the session of the current tier', () => {
    expect(listRemindersAt('2027-01-11T06:00', { tier: 'half' })[0]).toMatchObject({
      title: 'Today: Meet the sleds',
      body: 'Foundation · Week 1 · Session 1 · 30 min',
      sessionTemplateId: 'half-w01-d1',
    });
  });

  it('names the session that falls on the day, not an earlier missed one', () => {
    expect(listRemindersAt('2027-01-21T06:00')[0]?.sessionTemplateId).toBe('full-w02-d3');
  });

  it('treats a session completed on the other tier as complete', () => {
    const [first] = listRemindersAt('2027-01-11T06:45', { tier: 'half', sessionCount: 1 });

    expect(first?.sessionTemplateId).toBe('half-w01-d2');
  });

  it('ignores completions from an earlier cycle', () => {
    expect(listRemindersAt('2027-01-11T06:00', { cycleNumber: 2, sessionCount: 8 })).toHaveLength(
      8,
    );
  });

  it('moves a time that a clock change skips forward by that change', () => {
    setTimeZone('America/Havana');
    const options = { reminderTime: '00:30', trainingDays: [0, 1, 3, 5] };

    expect(listFireTimes('2027-03-13T12:00', options).slice(0, 2)).toEqual([
      '14 Mar 01:30',
      '15 Mar 00:30',
    ]);
  });

  it('does not fire again when a clock change repeats the time', () => {
    setTimeZone('America/Santiago');
    const options = { reminderTime: '23:30' };

    expect(listFireTimes('2027-04-03T23:10-03:00', options)).toEqual(['3 Apr 23:30']);
    expect(listFireTimes('2027-04-03T23:10-04:00', options)).toEqual([]);
  });
});
