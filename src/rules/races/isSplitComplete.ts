import type { SplitId } from '@/types/race';

import { parseRaceTime } from './parseRaceTime';
import { DEFAULT_GOALS_SEC } from './targets';
import { type Finish, getTypicalSplitSec } from './typicalTimes';

const MINUTES_AND_SECONDS_PATTERN = /\d[:.,]?\d\d$/;

/** Any shorter time starts with 0 or 1, so it may be the start of 12:05 or 1:05:00. */
const MIN_COMPLETE_SEC = 120;

const HOUR_SEC = 3600;

type RaceContext = Omit<Finish, 'totalSec'> & { totalSec: number | undefined };

function parseOrZero(text: string, id: SplitId, { format }: RaceContext): number {
  const result = parseRaceTime(text, id, format);
  return result.ok ? (result.value ?? 0) : 0;
}

/** Whether `text` is a whole split, rather than the prefix of a longer one still being typed. */
export function isSplitComplete(text: string, id: SplitId, race: RaceContext): boolean {
  if (!MINUTES_AND_SECONDS_PATTERN.test(text)) return false;

  // 215 is a whole farmers carry, but for wall balls it is the start of 21:50.
  const totalSec = race.totalSec ?? DEFAULT_GOALS_SEC[race.format];
  const typicalSec = getTypicalSplitSec(id, { ...race, totalSec });
  if (parseOrZero(text, id, race) < Math.max(MIN_COMPLETE_SEC, typicalSec / 2)) return false;

  // 1050 is the start of 1:05:00, unless the total leaves no room for so long a split.
  const extendedSec = parseOrZero(`${text}0`, id, race);
  return extendedSec < HOUR_SEC || extendedSec > (race.totalSec ?? Infinity) / 2;
}
