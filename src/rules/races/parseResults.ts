import type { ParseResult } from '@/types/primitives';
import type { RaceTimes, TimeId } from '@/types/race';

import { formatDuration } from '../durationFormats';
import { parseDuration } from './parseDuration';
import { classifyLabel, type RowKind } from './resultLabels';
import { type ResultRow, splitResultRows } from './resultRows';
import { getTimeName, TIME_IDS } from './segments';

const MAX_TEXT_LENGTH = 50_000;
const MAX_QUOTED_ROWS = 3;
const MAX_QUOTE_LENGTH = 40;

const NO_TIMES_MESSAGE = 'No times found. Each needs its name beside it, such as “Run 1 4:28”.';

export interface ParsedResults {
  times: RaceTimes;
  /** One sentence for each part of the text that was not read. */
  warnings: string[];
}

interface ClassifiedRow extends ResultRow {
  kind: RowKind | null;
}

function classifyRows(rows: readonly ResultRow[]): ClassifiedRow[] {
  const classifiedRows: ClassifiedRow[] = [];
  for (const row of rows) {
    // A replay row holds a time of day beside its other times, whatever its label.
    const continuesReplay = classifiedRows.at(-1)?.kind === 'replay' && row.timeTexts.length > 1;
    const kind = continuesReplay ? 'replay' : classifyLabel(row.labelText);
    classifiedRows.push({ ...row, kind });
  }
  return classifiedRows;
}

/** Succeeds only if all of `timeTexts` are the same valid time. */
function resolveTime(id: TimeId, timeTexts: readonly string[]): ParseResult<number | null> {
  let timeSec: number | null = null;
  for (const timeText of timeTexts) {
    const result = parseDuration(timeText);
    if (!result.ok) {
      const quote = timeText.slice(0, MAX_QUOTE_LENGTH);
      return { ok: false, message: `${getTimeName(id)} says ${quote}. ${result.message}` };
    }
    if (timeSec !== null && result.value !== null && result.value !== timeSec) {
      const values = `${formatDuration(timeSec)} and ${formatDuration(result.value)}`;
      return { ok: false, message: `${getTimeName(id)} has both ${values}. Type the right one.` };
    }
    timeSec = result.value;
  }
  return { ok: true, value: timeSec };
}

function quoteRow({ labelText, timeTexts }: ResultRow): string {
  const lastLine = labelText.trim().split('\n').at(-1);
  return `“${`${lastLine} ${timeTexts[0]}`.replace(/\s+/g, ' ').slice(-MAX_QUOTE_LENGTH).trim()}”`;
}

function describeUnknownRows(rows: readonly ResultRow[]): string {
  const quotes = rows.slice(0, MAX_QUOTED_ROWS).map(quoteRow).join(', ');
  const remainingCount = rows.length - MAX_QUOTED_ROWS;
  return `Not recognised: ${quotes}${remainingCount > 0 ? ` and ${remainingCount} more` : ''}.`;
}

export function getResultsLengthError(text: string): string | null {
  return text.length > MAX_TEXT_LENGTH
    ? 'That text is too long: the limit is 50,000 characters. Copy just the table of splits.'
    : null;
}

/** Reads the times in a copied results page or in notes. Fails if it can read none. */
export function parseResults(text: string): ParseResult<ParsedResults> {
  const lengthError = getResultsLengthError(text);
  if (lengthError !== null) return { ok: false, message: lengthError };

  const rows = classifyRows(splitResultRows(text));
  const times: RaceTimes = {};
  const warnings: string[] = [];
  for (const id of TIME_IDS) {
    const timeTexts = rows.flatMap((row) => (row.kind === id ? row.timeTexts : []));
    const result = resolveTime(id, timeTexts);
    if (!result.ok) warnings.push(result.message);
    else if (result.value !== null) times[id] = result.value;
  }

  if (Object.keys(times).length === 0) {
    return { ok: false, message: warnings[0] ?? NO_TIMES_MESSAGE };
  }
  const unknownRows = rows.filter(({ kind }) => kind === null);
  if (unknownRows.length > 0) warnings.push(describeUnknownRows(unknownRows));
  return { ok: true, value: { times, warnings } };
}
