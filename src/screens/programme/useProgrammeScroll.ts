import { type RefObject, use, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';

import { getBlockForWeek } from '@/data/blocks';
import { IsMotionReducedContext } from '@/hooks/useMotionDuration';
import { sumValues } from '@/rules/numbers';
import type { Block } from '@/types/programme';

import {
  BLOCK_HEADER_INDICES,
  countRowsToShowWeek,
  getBlockRowIndex,
  getWeekRowIndex,
  PROGRAMME_ROWS,
} from './programmeRows';

/** A taller header, as with large text, would leave too little room for the weeks. */
const MAX_STICKY_HEIGHT_FRACTION = 0.2;

interface ProgrammeScroll {
  scrollRef: RefObject<ScrollView | null>;
  hasStickyHeaders: boolean;
  recordRowHeight(rowIndex: number, height: number): void;
  scrollToBlock(block: Block): void;
}

interface ScrollTarget {
  week: number;
  isAnimated: boolean;
}

/** Starts at `currentWeek`. A scroll waits until the rows up to its target have been measured. */
export function useProgrammeScroll(currentWeek: number): ProgrammeScroll {
  const scrollRef = useRef<ScrollView>(null);
  const rowHeights = useRef(PROGRAMME_ROWS.map(() => 0));
  const pendingTarget = useRef<ScrollTarget | null>({ week: currentWeek, isAnimated: false });
  const [hasStickyHeaders, setHasStickyHeaders] = useState(true);
  const maxStickyHeight = useWindowDimensions().height * MAX_STICKY_HEIGHT_FRACTION;
  const isMotionReduced = use(IsMotionReducedContext);

  function getRowOffset(rowIndex: number): number {
    return sumValues(rowHeights.current.slice(0, rowIndex));
  }

  /** The first week of a block is shown from the block's header. */
  function getWeekOffset(week: number): number {
    const block = getBlockForWeek(week);
    const headerIndex = getBlockRowIndex(block);
    if (week === block.weeks[0]) return getRowOffset(headerIndex);

    const headerHeight = rowHeights.current[headerIndex] ?? 0;
    const coveredHeight = headerHeight > maxStickyHeight ? 0 : headerHeight;
    return getRowOffset(getWeekRowIndex(week)) - coveredHeight;
  }

  function scrollToPendingTarget(): void {
    if (pendingTarget.current === null) return;
    const { week, isAnimated } = pendingTarget.current;
    if (rowHeights.current.slice(0, countRowsToShowWeek(week)).includes(0)) return;
    pendingTarget.current = null;
    scrollRef.current?.scrollTo({ y: getWeekOffset(week), animated: isAnimated });
  }

  function recordRowHeight(rowIndex: number, height: number): void {
    rowHeights.current[rowIndex] = height;
    const isHeader = BLOCK_HEADER_INDICES.includes(rowIndex);
    if (isHeader && height > maxStickyHeight) setHasStickyHeaders(false);
    scrollToPendingTarget();
  }

  function scrollToBlock(block: Block): void {
    pendingTarget.current = { week: block.weeks[0], isAnimated: !isMotionReduced };
    scrollToPendingTarget();
  }

  return { scrollRef, hasStickyHeaders, recordRowHeight, scrollToBlock };
}
