import type { LocalDate } from '@/types/primitives';
import type { RaceFormat, RaceResult, RaceTimes, TimeId } from '@/types/race';

import { formatDuration } from '../durationFormats';
import { countCharacters } from '../textLimits';
import { parseRaceTime, type TimeError } from './parseRaceTime';
import { SEGMENTS, TIME_IDS } from './segments';

const EVENT_NAME_MAX_CHARACTERS = 60;

export type RaceFields = Omit<RaceResult, 'id'>;

export type RaceDetails = Pick<
  RaceResult,
  'date' | 'eventName' | 'format' | 'division' | 'isSimulation'
>;

/** The text of each time field, as typed. */
export type TimeTexts = Partial<Record<TimeId, string>>;

export interface ParsedTimeTexts {
  /** The value of each valid field. */
  times: RaceTimes;
  errors: Partial<Record<TimeId, TimeError>>;
}

export function formatTimeTexts(times: RaceTimes): TimeTexts {
  const texts: TimeTexts = {};
  for (const id of TIME_IDS) {
    const timeSec = times[id];
    if (timeSec !== undefined) texts[id] = formatDuration(timeSec);
  }
  return texts;
}

/** Rewrites a valid time in its standard form, such as 428 as 4:28. Other text is unchanged. */
export function normaliseTimeText(text: string, id: TimeId, format: RaceFormat): string {
  const result = parseRaceTime(text, id, format);
  return result.ok && result.value !== null ? formatDuration(result.value) : text;
}

export function parseTimeTexts(texts: TimeTexts, format: RaceFormat): ParsedTimeTexts {
  const times: RaceTimes = {};
  const errors: ParsedTimeTexts['errors'] = {};
  for (const id of TIME_IDS) {
    const result = parseRaceTime(texts[id] ?? '', id, format);
    if (!result.ok) {
      errors[id] = result;
    } else if (result.value === null) {
      if (id === 'total') errors.total = { message: 'Enter your total time.' };
    } else if (times.total !== undefined && result.value >= times.total) {
      const message = `A split must be shorter than the total, ${formatDuration(times.total)}.`;
      errors[id] = { message };
    } else {
      times[id] = result.value;
    }
  }
  return { times, errors };
}

export function getEventNameError(eventName: string): string | null {
  const excessCount = countCharacters(eventName.trim()) - EVENT_NAME_MAX_CHARACTERS;
  return excessCount > 0
    ? `A name can be ${EVENT_NAME_MAX_CHARACTERS} characters at most. Shorten this one by ${excessCount}.`
    : null;
}

export function getRaceDateError(date: LocalDate, today: LocalDate): string | null {
  return date > today ? 'A race can’t be dated in the future.' : null;
}

export function buildRaceFields(
  details: RaceDetails,
  totalSec: number,
  splits: RaceTimes,
): RaceFields {
  const runs = SEGMENTS.filter(({ station }) => station === null);
  const stations = SEGMENTS.filter(({ station }) => station !== null);
  return {
    ...details,
    eventName: details.eventName.trim(),
    totalSec,
    runSplitsSec: runs.map(({ id }) => splits[id] ?? null),
    stationSplitsSec: stations.map(({ id }) => splits[id] ?? null),
    transitionsSec: splits.transitions ?? null,
  };
}
