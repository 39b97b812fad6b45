import type { Block } from '@/types/programme';

import blocksJson from './blocks.json';

export const BLOCKS = blocksJson as Block[];

export function getBlockForWeek(week: number): Block {
  const block = BLOCKS.find(({ weeks: [first, last] }) => week >= first && week <= last);
  if (!block) {
    throw new RangeError(`No block contains week ${week}`);
  }
  return block;
}
