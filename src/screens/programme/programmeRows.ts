import { BLOCKS, getBlockForWeek } from '@/data/blocks';
import { WEEK_NUMBERS } from '@/rules/schedule';
import { WEEKS_PER_CYCLE } from '@/types/plan';
import type { Block } from '@/types/programme';

type ProgrammeRow =
  | { kind: 'blockHeader' | 'blockDetails'; block: Block }
  | { kind: 'week'; block: Block; week: number };

export const PROGRAMME_ROWS = BLOCKS.flatMap((block): ProgrammeRow[] => [
  { kind: 'blockHeader', block },
  { kind: 'blockDetails', block },
  ...WEEK_NUMBERS.filter((week) => getBlockForWeek(week) === block).map((week) => ({
    kind: 'week' as const,
    block,
    week,
  })),
]);

export function getBlockRowIndex(block: Block): number {
  return PROGRAMME_ROWS.findIndex((row) => row.block === block);
}

export function getWeekRowIndex(week: number): number {
  return PROGRAMME_ROWS.findIndex((row) => row.kind === 'week' && row.week === week);
}

export const BLOCK_HEADER_INDICES = BLOCKS.map(getBlockRowIndex);

/** Enough rows to fill a screen that is scrolled to `week`. */
export function countRowsToShowWeek(week: number): number {
  return getWeekRowIndex(Math.min(week + 2, WEEKS_PER_CYCLE)) + 1;
}
