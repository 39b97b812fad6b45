import type { Division, Tier } from '@/types/plan';

export const TIER_NAMES: Record<Tier, string> = { full: 'Full', half: 'Half' };

export const DIVISION_NAMES: Record<Division, string> = {
  open_w: 'Open Women',
  open_m: 'Open Men',
  pro_w: 'Pro Women',
  pro_m: 'Pro Men',
};

export const DISCLAIMER =
  'Sledline is independent. It is not affiliated with, or endorsed by, the race organiser.';

export const SAFETY_ADVICE =
  'Train within your limits, stop if something hurts, and ask a doctor first if you have a health condition.';

/** "1 session" or "3 sessions". `noun` must form its plural with "s". */
export function formatQuantity(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
