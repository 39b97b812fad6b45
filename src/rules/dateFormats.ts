import type { LocalDate } from '@/types/primitives';

import { countDays, parseLocalDate } from './calendar';

const DATE_FORMATS = {
  /** Thursday 11 February */
  long: 'dddd D MMMM',
  /** Thu 11 Feb 2027 */
  full: 'ddd D MMM YYYY',
  /** 11 Feb 2027 */
  medium: 'D MMM YYYY',
  /** 11 Feb */
  short: 'D MMM',
  /** 11 February */
  dayAndMonth: 'D MMMM',
  /** February 2027 */
  monthAndYear: 'MMMM YYYY',
  weekday: 'dddd',
  shortWeekday: 'ddd',
  day: 'D',
  shortMonth: 'MMM',
} as const;

export function formatDate(date: LocalDate, format: keyof typeof DATE_FORMATS): string {
  return parseLocalDate(date).format(DATE_FORMATS[format]);
}

/** "8–14 Feb" within a month, and "29 Mar – 4 Apr" across two. */
export function formatDateRange(from: LocalDate, to: LocalDate): string {
  return parseLocalDate(from).isSame(parseLocalDate(to), 'month')
    ? `${formatDate(from, 'day')}–${formatDate(to, 'short')}`
    : `${formatDate(from, 'short')} – ${formatDate(to, 'short')}`;
}

/** "today", "tomorrow", the weekday within the next six days, and otherwise the whole date. */
export function formatUpcomingDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDays(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return `on ${formatDate(date, dayCount < 7 ? 'weekday' : 'long')}`;
}
