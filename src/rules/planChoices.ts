import { SESSIONS_PER_WEEK } from '@/types/plan';
import type { LocalDate } from '@/types/primitives';

import { getCycleEndDate, getCyclePosition } from './calendar';
import { formatDate } from './dateFormats';

export function getTrainingDaysError(trainingDays: readonly number[]): string | null {
  const excessCount = trainingDays.length - SESSIONS_PER_WEEK;
  if (excessCount === 0) return null;
  const remedy = excessCount > 0 ? `Remove ${excessCount}.` : `Add ${-excessCount} more.`;
  return `Choose exactly 4 training days, one for each session of the week. ${remedy}`;
}

export function describeStartDate(startDate: LocalDate, today: LocalDate): string {
  const { status, week } = getCyclePosition(startDate, today);
  const endDate = formatDate(getCycleEndDate(startDate), 'full');
  if (status === 'ended') return `A plan from this date has already ended, on ${endDate}.`;
  const ending = `Your plan ends on ${endDate}.`;
  return week > 1 ? `You join at week ${week}. ${ending}` : ending;
}
