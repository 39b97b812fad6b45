import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { NewCycleDialog } from '@/components/plan/NewCycleDialog';
import { TrainingTotals } from '@/components/progress/TrainingTotals';
import { useAppSelector } from '@/hooks/store';
import { usePalette } from '@/hooks/useColours';
import { TIER_NAMES } from '@/rules/labels';
import { selectCycleProgress } from '@/store/selectors/progress';
import { selectPlan } from '@/store/selectors/stored';
import { SESSIONS_PER_CYCLE, WEEKS_PER_CYCLE } from '@/types/plan';
import type { Block } from '@/types/programme';

import { Hero } from './Hero';

const ALL_WEEKS: Block['weeks'] = [1, WEEKS_PER_CYCLE];

export function CycleCompleteCard(): ReactNode {
  const { tier } = useAppSelector(selectPlan);
  const progress = useAppSelector(selectCycleProgress);
  const palette = usePalette();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Hero
        eyebrow={`${TIER_NAMES[tier]} tier · ${WEEKS_PER_CYCLE} weeks`}
        title="Cycle complete"
        message={`You finished ${progress.size} of ${SESSIONS_PER_CYCLE} sessions. Take an easy week, then go again.`}
        colour={palette.panel}
      />
      <Card className="gap-4">
        <TrainingTotals weeks={ALL_WEEKS} />
        <Button label="Start new cycle" onPress={() => setIsDialogOpen(true)} />
      </Card>
      {isDialogOpen && (
        <NewCycleDialog
          title="New cycle"
          onStarted={() => setIsDialogOpen(false)}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
