import { getSessionTemplate } from '@/data/programme';
import { type Plan, type Tier, WEEKS_PER_CYCLE } from '@/types/plan';
import type { LocalDate } from '@/types/primitives';
import type { SessionTemplate } from '@/types/programme';

import { type CyclePosition, getCyclePosition, listSessionDates } from './calendar';
import { type CycleProgress, findCompletion, type SessionPosition } from './progress';

/**
 * - `next`: the current week's first incomplete session
 * - `open`: a later incomplete session of the current week
 * - `missed`: incomplete in an earlier week, and still completable
 * - `locked`: in a future week, so a preview only
 */
export type SessionStatus = 'done' | 'next' | 'open' | 'missed' | 'locked';

export interface ScheduledSession extends SessionPosition {
  /** The tier that the session was completed on, or else the plan's tier. */
  tier: Tier;
  date: LocalDate;
  status: SessionStatus;
}

export const WEEK_NUMBERS = Array.from({ length: WEEKS_PER_CYCLE }, (_, index) => index + 1);

function isWeekUnlocked(position: CyclePosition, week: number): boolean {
  return position.status !== 'notStarted' && week <= position.week;
}

function getIncompleteStatus(position: CyclePosition, week: number): SessionStatus {
  if (!isWeekUnlocked(position, week)) return 'locked';
  return position.status === 'active' && week === position.week ? 'open' : 'missed';
}

/** All sessions of the cycle, in order, with their dates and statuses. */
export function buildSchedule(
  plan: Plan,
  progress: CycleProgress,
  today: LocalDate,
): ScheduledSession[] {
  const position = getCyclePosition(plan.startDate, today);
  const sessions = WEEK_NUMBERS.flatMap((week) =>
    listSessionDates(plan, week).map((date, index): ScheduledSession => {
      const dayIndex = index + 1;
      const completion = findCompletion(progress, { week, dayIndex });
      const status = completion ? 'done' : getIncompleteStatus(position, week);
      return { week, dayIndex, date, status, tier: completion?.tier ?? plan.tier };
    }),
  );
  const firstOpenSession = sessions.find(({ status }) => status === 'open');
  if (firstOpenSession) firstOpenSession.status = 'next';
  return sessions;
}

export function getScheduledTemplate({ tier, week, dayIndex }: ScheduledSession): SessionTemplate {
  return getSessionTemplate(tier, week, dayIndex);
}
