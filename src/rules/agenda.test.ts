import { buildHistory, SAMPLE_PLAN } from '@dev/scenarios/buildHistory';

import { describeDueDate, findCatchUpSession, getAgenda } from './agenda';
import { getCyclePosition } from './calendar';
import { getCycleProgress } from './progress';
import { buildSchedule } from './schedule';

function buildDay(today: string, sessionCount: number, skippedCount = 0) {
  const progress = getCycleProgress(
    buildHistory({ sessionCount }).completions.slice(skippedCount),
    1,
  );
  const schedule = buildSchedule(SAMPLE_PLAN, progress, today);
  return {
    progress,
    schedule,
    agenda: getAgenda(schedule, getCyclePosition(SAMPLE_PLAN.startDate, today)),
  };
}

describe('buildSchedule', () => {
  it('locks every session before the start date', () => {
    const { schedule } = buildDay('2027-01-10', 0);

    expect(new Set(schedule.map(({ status }) => status))).toEqual(new Set(['locked']));
  });

  it('distinguishes done, missed, next, open and locked sessions', () => {
    const { schedule } = buildDay('2027-01-18', 3);

    expect(schedule.slice(2, 9).map(({ status }) => status)).toEqual([
      'done',
      'missed',
      'next',
      'open',
      'open',
      'open',
      'locked',
    ]);
  });

  it('leaves a week 12 session completable after the cycle ends', () => {
    expect(buildDay('2027-04-05', 47).schedule.at(-1)?.status).toBe('missed');
  });
});

describe('getAgenda', () => {
  it.each([
    [
      'before the start date',
      '2027-01-10',
      0,
      { kind: 'notStarted', session: { week: 1, dayIndex: 1 } },
    ],
    [
      'on a training day',
      '2027-01-12',
      1,
      { kind: 'sessionOpen', session: { week: 1, dayIndex: 2 } },
    ],
    [
      'after a missed week',
      '2027-01-18',
      0,
      { kind: 'sessionOpen', session: { week: 2, dayIndex: 1 } },
    ],
    [
      'with the week done',
      '2027-01-17',
      4,
      { kind: 'weekDone', session: { week: 2, dayIndex: 1 } },
    ],
    ['with all 48 done in week 12', '2027-04-03', 48, { kind: 'cycleComplete' }],
    ['after week 12', '2027-04-05', 10, { kind: 'cycleComplete' }],
  ])('leads with the right state %s', (_description, today, sessionCount, expectedAgenda) => {
    expect(buildDay(today, sessionCount).agenda).toMatchObject(expectedAgenda);
  });

  it('previews nothing when week 12 is done but an earlier session was missed', () => {
    expect(buildDay('2027-04-03', 48, 1).agenda).toEqual({ kind: 'finalWeekDone' });
  });
});

describe('findCatchUpSession', () => {
  it('chooses the first missed session of the latest week that has one', () => {
    const missedSessions = buildDay('2027-02-01', 2).schedule.filter(
      ({ status }) => status === 'missed',
    );

    expect(findCatchUpSession(missedSessions)).toMatchObject({ week: 3, dayIndex: 1 });
  });
});

describe('describeDueDate', () => {
  it.each([
    ['2027-01-11', 0, 'Today'],
    ['2027-01-13', 0, 'Was due on Monday'],
    ['2027-01-13', 2, 'Rest day · due tomorrow'],
    ['2027-01-12', 2, 'Done for today · due on Thursday'],
    ['2027-01-17', 4, 'Monday 18 January'],
  ])('on %s with %i sessions done says %j', (today, sessionCount, expectedText) => {
    const { schedule, progress } = buildDay(today, sessionCount);

    expect(describeDueDate(schedule[sessionCount]!, progress, today)).toBe(expectedText);
  });
});
