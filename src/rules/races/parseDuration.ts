import type { ParseResult } from '@/types/primitives';

/** Each pattern captures hours, minutes and seconds. The first match wins. */
const DURATION_PATTERNS = [
  // 428 and 13000: a number pad has no colon, so digits fill from the right.
  /^(\d{0,2}?)(\d{0,2}?)(\d{1,2})$/,
  // 4:28.6, as a watch shows it.
  /^(?:(\d+):)?(\d+):(\d\d[.,]\d{1,3})$/,
  // 4:28, 4.28, 4,28, 4'28" and 1:30:00.
  /^(?:(\d+)[:.,](?=\d\d))?(\d+)[:.,'’′](\d\d)["”′]*$/,
  // 4m28s, 1h 30m and 90 min.
  /^(?:(\d+) ?h ?)?(?:(\d+) ?m(?:ins?)? ?)?(?:(\d+) ?s(?:ecs?)?)?$/,
];

const ONE_DIGIT_SECONDS_PATTERN = /^(\d+)[:.,]([0-5])$/;

function describeSyntaxError(text: string): string {
  const [, minutes, digit] = ONE_DIGIT_SECONDS_PATTERN.exec(text) ?? [];
  if (minutes === undefined) return 'Enter a time such as 4:28 or 1:30:00. Digits alone work too.';
  const readings = new Set([`${minutes}:0${digit}`, `${minutes}:${digit}0`]);
  return `Seconds need two digits, such as ${[...readings].join(' or ')}.`;
}

/** Parses `text` to whole seconds, or to null if blank. It does not check the range. */
export function parseDuration(text: string): ParseResult<number | null> {
  const normalisedText = text.normalize('NFKC').trim().toLowerCase();
  if (normalisedText === '') return { ok: true, value: null };

  const match = DURATION_PATTERNS.map((pattern) => pattern.exec(normalisedText)).find(Boolean);
  if (!match) return { ok: false, message: describeSyntaxError(normalisedText) };

  const [hours = 0, minutes = 0, seconds = 0] = match
    .slice(1)
    .map((digits = '0') => Number(digits.replace(',', '.')));
  if (seconds >= 60) return { ok: false, message: 'Seconds must be under 60.' };
  if (hours > 0 && minutes >= 60) {
    return { ok: false, message: 'Minutes must be under 60 in a time that has hours.' };
  }
  return { ok: true, value: Math.round(hours * 3600 + minutes * 60 + seconds) };
}
