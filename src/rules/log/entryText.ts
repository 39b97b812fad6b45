import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { getBlockForWeek } from '@/data/blocks';
import { findMovement } from '@/data/movements';
import { findSessionTemplate } from '@/data/programme';
import type { Completion } from '@/types/completion';

import { formatDate } from '../dateFormats';
import { formatQuantity } from '../labels';
import { sumValues } from '../numbers';

const EXCERPT_MAX_CHARACTERS = 80;

/** A session that the bundled programme no longer has is named by its position. */
export function getCompletionTitle({ sessionTemplateId, week, dayIndex }: Completion): string {
  return findSessionTemplate(sessionTemplateId)?.title ?? `Week ${week}, session ${dayIndex}`;
}

/** "Week 5 · Build · 57 min" */
export function describeCompletion({ week, durationMin }: Completion): string {
  return `Week ${week} · ${getBlockForWeek(week).name} · ${durationMin} min`;
}

/** A movement that the catalogue no longer has is named from its id: "box_step" is "Box step". */
export function getExerciseName(exerciseId: string): string {
  const words = exerciseId.replace(/[_-]+/g, ' ');
  return findMovement(exerciseId)?.name ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** The start of a note, on one line. It is never cut inside an emoji. */
export function getNoteExcerpt(note: string): string {
  const line = note.trim().replace(/\s+/g, ' ');
  const characters = [...splitGraphemes(line)];
  if (characters.length <= EXCERPT_MAX_CHARACTERS) return line;
  return `${characters.slice(0, EXCERPT_MAX_CHARACTERS).join('').trimEnd()}…`;
}

function formatMonth({ date }: Completion): string {
  return formatDate(date, 'monthAndYear');
}

/** "February 2027", or null where the `preceding` entry of the list is in the same month. */
export function getMonthHeading(completion: Completion, preceding?: Completion): string | null {
  const month = formatMonth(completion);
  return preceding && formatMonth(preceding) === month ? null : month;
}

/** "18 sessions · 17 h 10 min" */
export function describeTrainingTotals(completions: readonly Completion[]): string {
  const totalMin = sumValues(completions.map(({ durationMin }) => durationMin));
  const hours = Math.floor(totalMin / 60);
  const duration = hours === 0 ? `${totalMin} min` : `${hours} h ${totalMin % 60} min`;
  return `${formatQuantity(completions.length, 'session')} · ${duration}`;
}
