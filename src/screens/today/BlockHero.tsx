import type { ReactNode } from 'react';

import { BlockRing } from '@/components/BlockRing';
import { BLOCKS, getBlockForWeek } from '@/data/blocks';
import { getProgrammeWeek } from '@/data/programme';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours, usePalette } from '@/hooks/useColours';
import { getBlockProgress } from '@/rules/progress';
import { selectCyclePosition, selectCycleProgress } from '@/store/selectors/progress';
import { selectPlan } from '@/store/selectors/stored';

import { Hero } from './Hero';

export function BlockHero(): ReactNode {
  const { tier } = useAppSelector(selectPlan);
  const { week } = useAppSelector(selectCyclePosition);
  const progress = useAppSelector(selectCycleProgress);
  const block = getBlockForWeek(week);
  const { solid } = useBlockColours(block);
  const palette = usePalette();

  return (
    <Hero
      eyebrow={`${block.name} · Block ${BLOCKS.indexOf(block) + 1} of ${BLOCKS.length}`}
      title={`Week ${week}`}
      message={getProgrammeWeek(tier, week).focus}
      colour={solid}
    >
      <BlockRing
        progress={getBlockProgress(progress, block)}
        size="large"
        colour={palette.white}
        trackColour={palette.track}
      />
    </Hero>
  );
}
