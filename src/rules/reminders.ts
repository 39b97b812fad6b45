import dayjs from 'dayjs';

import { getBlockForWeek } from '@/data/blocks';
import type { Plan } from '@/types/plan';

import { countDays, toLocalDate } from './calendar';
import type { CycleProgress } from './progress';
import { buildSchedule, getScheduledTemplate, type ScheduledSession } from './schedule';

const WINDOW_DAY_COUNT = 14;

/** iOS rounds a trigger down to whole seconds, and requires it to be still in the future. */
const MIN_LEAD_TIME_MS = 2000;

export interface Reminder {
  fireAt: Date;
  title: string;
  body: string;
  sessionTemplateId: string;
}

function buildReminder(session: ScheduledSession, reminderTime: string): Reminder {
  const { id, title, week, dayIndex, durationMin } = getScheduledTemplate(session);
  return {
    fireAt: dayjs(`${session.date}T${reminderTime}`).toDate(),
    title: `Today: ${title}`,
    body: `${getBlockForWeek(week).name} · Week ${week} · Session ${dayIndex} · ${durationMin} min`,
    sessionTemplateId: id,
  };
}

/** One reminder for each incomplete session in the 14 days from today whose time is still ahead. */
export function listReminders(plan: Plan, progress: CycleProgress, now: Date): Reminder[] {
  if (!plan.remindersOn) return [];
  const today = toLocalDate(now);
  return buildSchedule(plan, progress, today)
    .filter(({ status }) => status !== 'done')
    .filter(({ date }) => date >= today && countDays(today, date) < WINDOW_DAY_COUNT)
    .map((session) => buildReminder(session, plan.reminderTime))
    .filter(({ fireAt }) => fireAt.getTime() - now.getTime() >= MIN_LEAD_TIME_MS);
}
