import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { type Plan, WEEKS_PER_CYCLE } from '@/types/plan';
import type { LocalDate, Timestamp } from '@/types/primitives';

dayjs.extend(utc);

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';
const DAYS_PER_WEEK = 7;
const MONDAY = 1;

export interface CyclePosition {
  status: 'notStarted' | 'active' | 'ended';
  /** The current week, clamped to the cycle. */
  week: number;
}

/** Anchors a date at midnight UTC, where no clock change can alter the length of a day. */
export function parseLocalDate(date: LocalDate): Dayjs {
  return dayjs.utc(date);
}

export function toLocalDate(instant: Date | Timestamp): LocalDate {
  return dayjs(instant).format(LOCAL_DATE_FORMAT);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return parseLocalDate(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

export function countDays(from: LocalDate, to: LocalDate): number {
  return parseLocalDate(to).diff(parseLocalDate(from), 'day');
}

export function getMsUntilMidnight(now: Date): number {
  return dayjs(now).add(1, 'day').startOf('day').diff(now);
}

function countDaysToWeekday(date: LocalDate, weekday: number): number {
  return (weekday - parseLocalDate(date).day() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** On a Monday, the result is a week ahead. */
export function getNextMonday(today: LocalDate): LocalDate {
  return shiftDate(today, countDaysToWeekday(today, MONDAY) || DAYS_PER_WEEK);
}

export function getWeekStartDate(startDate: LocalDate, week: number): LocalDate {
  return shiftDate(startDate, (week - 1) * DAYS_PER_WEEK);
}

export function getWeekEndDate(startDate: LocalDate, week: number): LocalDate {
  return shiftDate(startDate, week * DAYS_PER_WEEK - 1);
}

export function getCycleEndDate(startDate: LocalDate): LocalDate {
  return getWeekEndDate(startDate, WEEKS_PER_CYCLE);
}

export function getCyclePosition(startDate: LocalDate, today: LocalDate): CyclePosition {
  const week = Math.floor(countDays(startDate, today) / DAYS_PER_WEEK) + 1;
  if (week < 1) return { status: 'notStarted', week: 1 };
  if (week > WEEKS_PER_CYCLE) return { status: 'ended', week: WEEKS_PER_CYCLE };
  return { status: 'active', week };
}

/** The dates of a week's sessions: its training days, in the order in which they occur. */
export function listSessionDates(
  plan: Pick<Plan, 'startDate' | 'trainingDays'>,
  week: number,
): LocalDate[] {
  const weekStart = getWeekStartDate(plan.startDate, week);
  return plan.trainingDays
    .map((weekday) => shiftDate(weekStart, countDaysToWeekday(weekStart, weekday)))
    .sort();
}
