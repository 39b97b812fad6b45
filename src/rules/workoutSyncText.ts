import type { LocalDate } from '@/types/primitives';

import { formatDate } from './dateFormats';

/** Why health sync is off against the athlete's choice. */
export type HealthProblem = 'denied' | 'revoked' | 'notInstalled' | 'unsupported' | 'unreachable';

export function describeHealthProblem(problem: HealthProblem, storeName: string): string {
  switch (problem) {
    case 'denied':
      return `Sync is off because permission was refused. Allow Sledline to save workouts in ${storeName}, then try again.`;
    case 'revoked':
      return `${storeName} no longer lets Sledline save workouts, so sync is now off. You can turn it back on in Settings.`;
    case 'notInstalled':
      return `Sync is off because ${storeName} is missing or out of date. Install or update it, then turn sync on.`;
    case 'unsupported':
      return `Sync is off because ${storeName} isn’t available on this device.`;
    case 'unreachable':
      return `Sync is off because ${storeName} didn’t respond. Try again in a moment.`;
  }
}

export function describeFailedRetry(date: LocalDate, storeName: string): string {
  return `Couldn’t save your ${formatDate(date, 'dayAndMonth')} workout to ${storeName}. It’s still in your log.`;
}

export function describeFailedRemoval(date: LocalDate, storeName: string): string {
  return `Couldn’t remove your ${formatDate(date, 'dayAndMonth')} workout from ${storeName}. You can delete it there.`;
}
