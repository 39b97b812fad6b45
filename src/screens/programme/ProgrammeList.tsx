import { type ReactNode, useDeferredValue } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { useAppSelector } from '@/hooks/store';
import { TIER_NAMES } from '@/rules/labels';
import { selectCycleProgress } from '@/store/selectors/progress';
import { selectPlan } from '@/store/selectors/stored';
import { SESSIONS_PER_CYCLE } from '@/types/plan';

import { BlockDetails } from './BlockDetails';
import { BlockHeader } from './BlockHeader';
import { BlockNavigator } from './BlockNavigator';
import { BLOCK_HEADER_INDICES, countRowsToShowWeek, PROGRAMME_ROWS } from './programmeRows';
import { useProgrammeScroll } from './useProgrammeScroll';
import { WeekCard } from './WeekCard';

interface Props {
  currentWeek: number;
}

export function ProgrammeList({ currentWeek }: Props): ReactNode {
  const { tier } = useAppSelector(selectPlan);
  const progress = useAppSelector(selectCycleProgress);
  const { scrollRef, hasStickyHeaders, recordRowHeight, scrollToBlock } =
    useProgrammeScroll(currentWeek);
  // The first render stops below the visible weeks, and the rest follow without blocking it.
  const rowCount = useDeferredValue(PROGRAMME_ROWS.length, countRowsToShowWeek(currentWeek));

  return (
    <Screen
      isScrollable={false}
      header={
        <View>
          <TabHeader
            eyebrow={`${TIER_NAMES[tier]} tier · ${progress.size} of ${SESSIONS_PER_CYCLE} done`}
            title="Programme"
          />
          <BlockNavigator progress={progress} onSelect={scrollToBlock} />
        </View>
      }
    >
      <ScrollView
        ref={scrollRef}
        stickyHeaderIndices={hasStickyHeaders ? BLOCK_HEADER_INDICES : undefined}
      >
        {PROGRAMME_ROWS.slice(0, rowCount).map((row, index) => (
          <View
            key={index}
            className="bg-page px-4 pb-3"
            onLayout={(event) => recordRowHeight(index, event.nativeEvent.layout.height)}
          >
            {row.kind === 'blockHeader' && <BlockHeader block={row.block} />}
            {row.kind === 'blockDetails' && <BlockDetails block={row.block} />}
            {row.kind === 'week' && <WeekCard week={row.week} />}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}
