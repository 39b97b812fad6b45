import { setTimeZone, TIME_ZONES } from '@test/support/timeZones';

import {
  countDays,
  getCycleEndDate,
  getCyclePosition,
  getMsUntilMidnight,
  getNextMonday,
  getWeekEndDate,
  getWeekStartDate,
  listSessionDates,
  shiftDate,
  toLocalDate,
} from './calendar';
import { formatDate } from './dateFormats';

const HOUR_MS = 3_600_000;

/** Built without the code under test. A whole year includes every clock change of every zone. */
const DATES_OF_2027 = Array.from({ length: 365 }, (_, index) =>
  new Date(Date.UTC(2027, 0, 1 + index)).toISOString().slice(0, 10),
);

describe.each(TIME_ZONES)('the calendar in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('shifts a date by whole days across clock changes', () => {
    expect(DATES_OF_2027.map((_, index) => shiftDate('2027-01-01', index))).toEqual(DATES_OF_2027);
  });

  it('counts whole days across clock changes', () => {
    const dayCounts = DATES_OF_2027.map((date) => countDays('2027-01-01', date));

    expect(dayCounts).toEqual([...DATES_OF_2027.keys()]);
  });

  it.each(['00:10', '23:50'])('dates an instant at %s by the local day', (time) => {
    const dates = DATES_OF_2027.map((date) =>
      toLocalDate(new Date(`${date}T${time}`).toISOString()),
    );

    expect(dates).toEqual(DATES_OF_2027);
  });

  it('measures the time to the first millisecond of the next day', () => {
    const midnightsMs = DATES_OF_2027.slice(0, -1).map((date) => {
      const now = new Date(`${date}T23:30`);
      return now.getTime() + getMsUntilMidnight(now);
    });

    expect(midnightsMs.map((ms) => toLocalDate(new Date(ms - 1)))).toEqual(
      DATES_OF_2027.slice(0, -1),
    );
    expect(midnightsMs.map((ms) => toLocalDate(new Date(ms)))).toEqual(DATES_OF_2027.slice(1));
  });

  it('shows a stored date as the same day', () => {
    expect(formatDate('2027-02-01', 'long')).toBe('Monday 1 February');
  });

  it.each([
    ['2027-01-08', '2027-01-11'],
    ['2027-01-10', '2027-01-11'],
    ['2027-01-11', '2027-01-18'],
  ])('gives the Monday after %s as %s', (today, expected) => {
    expect(getNextMonday(today)).toBe(expected);
  });

  it.each([
    ['2027-01-10', 'notStarted', 1],
    ['2027-01-11', 'active', 1],
    ['2027-01-17', 'active', 1],
    ['2027-01-18', 'active', 2],
    ['2027-04-04', 'active', 12],
    ['2027-04-05', 'ended', 12],
  ])('on %s, a plan from 11 January is %s in week %i', (today, status, week) => {
    expect(getCyclePosition('2027-01-11', today)).toEqual({ status, week });
  });

  it('starts each week on the weekday of the start date', () => {
    expect(getWeekStartDate('2027-03-10', 2)).toBe('2027-03-17');
    expect(getWeekEndDate('2027-03-10', 2)).toBe('2027-03-23');
  });

  it('ends a cycle on its 84th day, across a leap day', () => {
    expect(getCycleEndDate('2028-01-03')).toBe('2028-03-26');
  });

  it('orders sessions by when their training days occur in a week from Thursday', () => {
    const plan = { startDate: '2027-03-11', trainingDays: [0, 1, 2, 4] };

    expect(listSessionDates(plan, 1)).toEqual([
      '2027-03-11',
      '2027-03-14',
      '2027-03-15',
      '2027-03-16',
    ]);
  });
});

describe('clock changes', () => {
  it('starts week 2 in London although week 1 was an hour short', () => {
    setTimeZone('Europe/London');
    const today = toLocalDate(new Date('2027-03-29T00:30+01:00'));

    expect(getCyclePosition('2027-03-22', today).week).toBe(2);
  });

  it.each([
    ['Europe/London', '2027-03-28', 23],
    ['Europe/London', '2027-10-31', 25],
    ['Australia/Lord_Howe', '2027-04-04', 24.5],
    ['America/Santiago', '2027-04-03', 25],
    ['America/Havana', '2027-03-14', 23],
  ] as const)('in %s, %s lasts %d hours', (timeZone, date, hourCount) => {
    setTimeZone(timeZone);

    expect(getMsUntilMidnight(new Date(`${date}T00:00`))).toBe(hourCount * HOUR_MS);
  });
});
