import type { LocalDate } from '@/types/primitives';

import { type CyclePosition } from './calendar';
import { formatDate, formatUpcomingDate } from './dateFormats';
import type { CycleProgress } from './progress';
import type { ScheduledSession } from './schedule';

/** What Today leads with. `session` is the next one to do, or to preview if none is open. */
export type Agenda =
  | { kind: 'notStarted' | 'sessionOpen' | 'weekDone'; session: ScheduledSession }
  | { kind: 'finalWeekDone' | 'cycleComplete' };

export function getAgenda(schedule: readonly ScheduledSession[], position: CyclePosition): Agenda {
  if (position.status === 'ended' || schedule.every(({ status }) => status === 'done')) {
    return { kind: 'cycleComplete' };
  }
  const session = schedule.find(({ status }) => status === 'next' || status === 'locked');
  if (!session) return { kind: 'finalWeekDone' };
  if (session.status === 'next') return { kind: 'sessionOpen', session };
  return { kind: position.status === 'notStarted' ? 'notStarted' : 'weekDone', session };
}

/** The first missed session of the latest week that has one, being nearest to today's training. */
export function findCatchUpSession(
  missedSessions: readonly ScheduledSession[],
): ScheduledSession | undefined {
  const latestWeek = missedSessions.at(-1)?.week;
  return missedSessions.find(({ week }) => week === latestWeek);
}

export function describeDueDate(
  session: ScheduledSession,
  progress: CycleProgress,
  today: LocalDate,
): string {
  if (session.date === today) return 'Today';
  if (session.date < today) return `Was due on ${formatDate(session.date, 'weekday')}`;
  if (session.status === 'locked') return formatDate(session.date, 'long');

  const hasTrainedToday = [...progress.values()].some(({ date }) => date === today);
  const dayStatus = hasTrainedToday ? 'Done for today' : 'Rest day';
  return `${dayStatus} · due ${formatUpcomingDate(session.date, today)}`;
}
