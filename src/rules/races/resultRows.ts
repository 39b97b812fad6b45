import { classifyLabel } from './resultLabels';

/** Bare digits are never a time here, because a results table also holds ranks. */
const TIME_FORMS = [
  /\d+(?::\d+)+(?:\.\d+)?/,
  /\d{1,3}(?:[.'’′]\d\d){1,2}(?!\.?\d| ?(?:kg|lbs?|km|m)\b)/,
  /\d+ ?h ?\d+ ?m(?:ins?)?(?: ?\d+ ?s(?:ecs?)?)?\b/,
  // From 20 up, "m" is a station's distance in metres.
  /(?:\d+ ?mins?|1?\d ?m) ?\d+ ?s(?:ecs?)?\b/,
];
const TIME_PATTERN = new RegExp(`(?<!\\d)(${TIME_FORMS.map(({ source }) => source).join('|')})`);

const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]+/;
const LETTER_PATTERN = /\p{L}/u;
const MISSING_TIME_PATTERN = /[-–—]$/;

export interface ResultRow {
  /** All the text between the previous row's last time and this row's first. */
  labelText: string;
  timeTexts: string[];
}

/** Returns text at the even indexes, and the times that separate it at the odd ones. */
function splitAtTimes(text: string): string[] {
  return text.split(TIME_PATTERN);
}

function isTimeFirst(line: string, previousLine: string): boolean {
  const [prefix = '', ...parts] = splitAtTimes(line);
  const hasLeadingLabel = classifyLabel(`${previousLine} ${prefix}`) !== null;
  const hasTrailingLabel = classifyLabel(parts.at(-1) ?? '') !== null;
  return hasTrailingLabel && !hasLeadingLabel && !MISSING_TIME_PATTERN.test(line.trimEnd());
}

function swapTimesAndLabels(line: string): string {
  const parts = splitAtTimes(line).slice(1);
  const rows: string[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [timeText, labelText] = parts.slice(index, index + 2);
    rows.push(`${labelText} ${timeText}`);
  }
  return rows.join(' ');
}

/** Rewrites "4:28 run 1" as "run 1 4:28", so that no label takes the time on the next line. */
function moveLabelsFirst(lines: readonly string[]): string[] {
  const rewrittenLines: string[] = [];
  for (const line of lines) {
    const previousLine = rewrittenLines.at(-1) ?? '';
    rewrittenLines.push(isTimeFirst(line, previousLine) ? swapTimesAndLabels(line) : line);
  }
  return rewrittenLines;
}

/** Splits at times rather than at separators, so that any separator gives the same rows. */
export function splitResultRows(text: string): ResultRow[] {
  const lines = text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .toLowerCase()
    .split(LINE_BREAK_PATTERN);
  const parts = splitAtTimes(moveLabelsFirst(lines).join('\n'));

  const rows: ResultRow[] = [];
  for (let index = 0; index < parts.length - 1; index += 2) {
    const [labelText = '', timeText = ''] = parts.slice(index, index + 2);
    const previousRow = rows.at(-1);
    if (previousRow && !LETTER_PATTERN.test(labelText)) previousRow.timeTexts.push(timeText);
    else rows.push({ labelText, timeTexts: [timeText] });
  }
  return rows;
}
