import type { RaceFormat, TimeId } from '@/types/race';

import { formatDuration } from '../durationFormats';
import { TIER_NAMES } from '../labels';
import { parseDuration } from './parseDuration';
import { findSegment, FORMAT_SCALES } from './segments';

// The limits lie well outside real results, so they refuse only typing mistakes.
const MIN_FULL_RACE_SEC = 30 * 60;
const MAX_FULL_RACE_SEC = 10 * 3600;
const MIN_FULL_RUN_SEC = 60;
const MIN_STATION_SEC = 15;
const MAX_SPLIT_SEC = 3 * 3600;

const MINUTES_PATTERN = /^\d\d?$/;
const HOURS_AND_MINUTES_PATTERN = /^(?:\d\d?[:.,]?)?\d\d$/;

interface TimeRange {
  /** What is being timed, for use in a message. */
  subject: string;
  minSec: number;
  maxSec: number;
}

export interface TimeError {
  message: string;
  /** A likely reading to offer the athlete, such as 1:30:00 for a total of 1:30. */
  suggestedSec?: number;
}

export type TimeResult = { ok: true; value: number | null } | ({ ok: false } & TimeError);

function getTimeRange(id: TimeId, format: RaceFormat): TimeRange {
  const scale = FORMAT_SCALES[format];
  if (id === 'total') {
    const subject = `a ${TIER_NAMES[format]} race`;
    return { subject, minSec: MIN_FULL_RACE_SEC * scale, maxSec: MAX_FULL_RACE_SEC * scale };
  }
  if (id === 'transitions') return { subject: 'transitions', minSec: 0, maxSec: MAX_SPLIT_SEC };
  return findSegment(id)?.station
    ? { subject: 'a station', minSec: MIN_STATION_SEC, maxSec: MAX_SPLIT_SEC }
    : { subject: 'a run', minSec: MIN_FULL_RUN_SEC * scale, maxSec: MAX_SPLIT_SEC };
}

function parseWithinRange(text: string, { subject, minSec, maxSec }: TimeRange): TimeResult {
  const result = parseDuration(text);
  if (!result.ok || result.value === null) return result;
  if (result.value >= minSec && result.value <= maxSec) return result;

  const cause =
    result.value < minSec
      ? `too short for ${subject}. The minimum is ${formatDuration(minSec)}`
      : `too long for ${subject}. The maximum is ${formatDuration(maxSec)}`;
  return { ok: false, message: `${formatDuration(result.value)} is ${cause}.` };
}

/** Reads `text` as if its seconds had been left off: "90" as 90:00, and "1:30" as 1:30:00. */
function suggestTimeSec(text: string, id: TimeId, range: TimeRange): number | null {
  const pattern = id === 'total' ? HOURS_AND_MINUTES_PATTERN : MINUTES_PATTERN;
  if (!pattern.test(text)) return null;
  const result = parseWithinRange(`${text.replace(/\D/, '')}00`, range);
  return result.ok ? result.value : null;
}

/** Parses the text of the time field `id` to seconds, or to null if blank. A goal is a `total`. */
export function parseRaceTime(text: string, id: TimeId, format: RaceFormat): TimeResult {
  const range = getTimeRange(id, format);
  const result = parseWithinRange(text, range);
  if (result.ok) return result;
  const suggestedSec = suggestTimeSec(text.trim(), id, range);
  return suggestedSec === null ? result : { ...result, suggestedSec };
}
