import { type RefObject, use, useRef, useState } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';

import { getBlockForWeek } from '@/data/blocks';
import { IsMotionReducedContext } from '@/hooks/useMotionDuration';
import { sumValues } from '@/rules/numbers';
import type { Block } from '@/types/programme';

import {
  BLOCK_HEADER_INDICES,
  countInitialRows,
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

/** Scrolls to `currentWeek` as soon as the initial rows have been measured. */
export function useProgrammeScroll(currentWeek: number): ProgrammeScroll {
  const scrollRef = useRef<ScrollView>(null);
  const rowHeights = useRef(PROGRAMME_ROWS.map(() => 0));
  const hasScrolledToWeek = useRef(false);
  const [hasStickyHeaders, setHasStickyHeaders] = useState(true);
  const maxStickyHeight = useWindowDimensions().height * MAX_STICKY_HEIGHT_FRACTION;
  const isMotionReduced = use(IsMotionReducedContext);

  function getRowOffset(rowIndex: number): number {
    return sumValues(rowHeights.current.slice(0, rowIndex));
  }

  function getCurrentWeekOffset(): number {
    const block = getBlockForWeek(currentWeek);
    const headerIndex = getBlockRowIndex(block);
    if (currentWeek === block.weeks[0]) return getRowOffset(headerIndex);

    const headerHeight = rowHeights.current[headerIndex] ?? 0;
    const coveredHeight = headerHeight > maxStickyHeight ? 0 : headerHeight;
    return getRowOffset(getWeekRowIndex(currentWeek)) - coveredHeight;
  }

  function recordRowHeight(rowIndex: number, height: number): void {
    rowHeights.current[rowIndex] = height;
    if (BLOCK_HEADER_INDICES.includes(rowIndex) && height > maxStickyHeight)
      setHasStickyHeaders(false);
    const initialRowHeights = rowHeights.current.slice(0, countInitialRows(currentWeek));
    if (hasScrolledToWeek.current || initialRowHeights.includes(0)) return;
    hasScrolledToWeek.current = true;
    scrollRef.current?.scrollTo({ y: getCurrentWeekOffset(), animated: false });
  }

  function scrollToBlock(block: Block): void {
    scrollRef.current?.scrollTo({
      y: getRowOffset(getBlockRowIndex(block)),
      animated: !isMotionReduced,
    });
  }

  return { scrollRef, hasStickyHeaders, recordRowHeight, scrollToBlock };
}
