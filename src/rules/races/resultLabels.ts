import type { TimeId } from '@/types/race';

/** `replay` and `summary` rows look like splits but are not. */
export type RowKind = TimeId | 'replay' | 'summary';

/** Longer than any label, and short enough to keep matching fast in any text. */
const MAX_LABEL_LENGTH = 60;

/** Distances, loads and filler words, as in "1000m SkiErg" or "Sled push 152 kg time". */
const FILLER_PATTERN = /\b(?:\d+ ?(?:m|km?|kg|lbs?|reps)|x ?\d+|time|split)\b/g;

const RUN_PATTERN = /\b(?:(?:running|run|lap|r) ?0?([1-8])|([1-8])(?:st|nd|rd|th) run)$/;

/** Anchored at the end, because a title or the last row's rank can precede a label. First wins. */
const LABEL_PATTERNS: readonly [RowKind, RegExp][] = [
  ['replay', /\b(?:in|out)$/],
  ['summary', /\b(?:(?:run|running|station|workout|sub)s? ?total|best run lap)$/],
  ['ski_erg', /\bski(?: ?erg)?$/],
  ['sled_push', /\b(?:sled)?push$/],
  ['sled_pull', /\b(?:sled)?pull$/],
  ['burpee_broad_jumps', /\b(?:burpees?|(?:burpee ?)?broad ?jumps?|bbjs?)$/],
  ['row', /\brow(?:ing|er| ?erg)?$/],
  ['farmers_carry', /\b(?:farmers?(?: ?carry| ?walk)?|carry)$/],
  ['sandbag_lunges', /\b(?:sandbag|(?:sandbag)?lunges?)$/],
  ['wall_balls', /\bwall ?balls?$/],
  ['transitions', /\b(?:rox ?zone|transitions?)(?: total)?$/],
  ['total', /\b(?:overall|total|finish)$/],
];

/** The last words of the lower-case `text`, without punctuation or filler. */
function extractLabel(text: string): string {
  return text
    .replace(/['’]|\.(?=\d)/g, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .slice(-MAX_LABEL_LENGTH)
    .replace(FILLER_PATTERN, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Classifies the label that ends the lower-case `text`. Null if it is unknown. */
export function classifyLabel(text: string): RowKind | null {
  const label = extractLabel(text);
  const runMatch = RUN_PATTERN.exec(label);
  if (runMatch) return `run_${Number(runMatch[1] ?? runMatch[2])}`;
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
}
