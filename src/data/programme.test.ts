import { SESSIONS_PER_CYCLE } from '@/types/plan';
import { ALL_SESSIONS, TIERS, WEEK_NUMBERS } from '@test/programme/allSessions';
import { findInvalidIds } from '@test/programme/findInvalidIds';

import {
  findSessionTemplate,
  getProgrammeWeek,
  getSessionTemplate,
  listSessionTemplates,
} from './programme';

describe('getProgrammeWeek', () => {
  it.each(TIERS)('returns the requested week of the %s tier', (tier) => {
    expect(WEEK_NUMBERS.map((week) => getProgrammeWeek(tier, week).week)).toEqual(WEEK_NUMBERS);
  });

  it('returns the same object on every call', () => {
    expect(getProgrammeWeek('full', 5)).toBe(getProgrammeWeek('full', 5));
  });

  it.each([0, 13])('throws for week %i', (week) => {
    expect(() => getProgrammeWeek('full', week)).toThrow(`Tier "full" has no week ${week}`);
  });
});

describe('getSessionTemplate', () => {
  it('takes a 1-based week and dayIndex', () => {
    expect(getSessionTemplate('half', 12, 4).id).toBe('half-w12-d4');
  });

  it.each([0, 5])('throws for dayIndex %i', (dayIndex) => {
    expect(() => getSessionTemplate('half', 1, dayIndex)).toThrow(`has no dayIndex ${dayIndex}`);
  });
});

describe('listSessionTemplates', () => {
  it.each(TIERS)('returns a whole cycle of the %s tier', (tier) => {
    expect(listSessionTemplates(tier)).toHaveLength(SESSIONS_PER_CYCLE);
  });

  it('returns the same array on every call', () => {
    expect(listSessionTemplates('half')).toBe(listSessionTemplates('half'));
  });
});

describe('findSessionTemplate', () => {
  it('returns the cached object for every session id', () => {
    const invalidIds = findInvalidIds(
      ALL_SESSIONS,
      (session) => findSessionTemplate(session.id) === session,
    );

    expect(invalidIds).toEqual([]);
  });

  it.each(['', 'full-w13-d1', 'full-w1-d1'])('returns undefined for "%s"', (id) => {
    expect(findSessionTemplate(id)).toBeUndefined();
  });

  it('joins only the week that contains the session', () => {
    const joinWeek = jest.fn(() => ({ sessions: [] }));
    jest.resetModules();
    jest.doMock('./joinWeek', () => ({ joinWeek }));
    const programme = jest.requireActual<typeof import('./programme')>('./programme');

    programme.findSessionTemplate('half-w07-d2');

    expect(joinWeek.mock.calls).toEqual([['half', expect.objectContaining({ week: 7 })]]);
  });
});
