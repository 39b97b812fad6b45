import { getBlockForWeek } from '@/data/blocks';
import { findMovement } from '@/data/movements';
import { findSessionTemplate } from '@/data/programme';
import type { Completion } from '@/types/completion';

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
