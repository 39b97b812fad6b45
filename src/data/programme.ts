import type { Tier } from '@/types/plan';
import type { ProgrammeWeek, SessionTemplate } from '@/types/programme';

import { joinWeek } from './joinWeek';
import type { WeekRecord } from './records';
import { FULL_WEEK_RECORDS } from './sessions/full';
import { HALF_WEEK_RECORDS } from './sessions/half';

const WEEK_RECORDS: Record<Tier, WeekRecord[]> = {
  full: FULL_WEEK_RECORDS,
  half: HALF_WEEK_RECORDS,
};

const weekCache = new Map<WeekRecord, ProgrammeWeek>();

/** Built from the unjoined records, so that a lookup by id joins one week at most. */
const weeksBySessionId = new Map([...indexSessionIds('full'), ...indexSessionIds('half')]);

function indexSessionIds(tier: Tier): Map<string, { tier: Tier; week: number }> {
  return new Map(
    WEEK_RECORDS[tier].flatMap(({ week, sessions }) =>
      sessions.map(({ id }) => [id, { tier, week }] as const),
    ),
  );
}

/** Joins the week on first use. Later calls return the same object. */
export function getProgrammeWeek(tier: Tier, week: number): ProgrammeWeek {
  const record = WEEK_RECORDS[tier][week - 1];
  if (!record) {
    throw new RangeError(`Tier "${tier}" has no week ${week}`);
  }
  let programmeWeek = weekCache.get(record);
  if (!programmeWeek) {
    programmeWeek = joinWeek(tier, record);
    weekCache.set(record, programmeWeek);
  }
  return programmeWeek;
}

/** `week` and `dayIndex` are 1-based. */
export function getSessionTemplate(tier: Tier, week: number, dayIndex: number): SessionTemplate {
  const session = getProgrammeWeek(tier, week).sessions[dayIndex - 1];
  if (!session) {
    throw new RangeError(`Week ${week} of tier "${tier}" has no dayIndex ${dayIndex}`);
  }
  return session;
}

export function findSessionTemplate(id: string): SessionTemplate | undefined {
  const location = weeksBySessionId.get(id);
  if (!location) {
    return undefined;
  }
  const { sessions } = getProgrammeWeek(location.tier, location.week);
  return sessions.find((session) => session.id === id);
}

const sessionListCache: Partial<Record<Tier, SessionTemplate[]>> = {};

/** Returns the tier's sessions in programme order. Joins every week of the tier. */
export function listSessionTemplates(tier: Tier): SessionTemplate[] {
  sessionListCache[tier] ??= WEEK_RECORDS[tier].flatMap(
    ({ week }) => getProgrammeWeek(tier, week).sessions,
  );
  return sessionListCache[tier];
}
