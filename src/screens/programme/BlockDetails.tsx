import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { TrainingTotals } from '@/components/progress/TrainingTotals';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { getBlockProgress, getBlockStatus } from '@/rules/progress';
import { selectCyclePosition, selectCycleProgress } from '@/store/selectors/progress';
import type { Block } from '@/types/programme';

interface Props {
  block: Block;
}

/** Says what a block holds and, once it is finished, what the athlete did in it. */
export function BlockDetails({ block }: Props): ReactNode {
  const progress = getBlockProgress(useAppSelector(selectCycleProgress), block);
  const status = getBlockStatus(progress, useAppSelector(selectCyclePosition));
  const { accent } = useBlockColours(block);

  if (status !== 'finished' || progress.completedCount === 0) {
    return (
      <Text variant="caption" tone="secondary" className="px-1">
        {block.introduction}
      </Text>
    );
  }
  return (
    <Card role="group" aria-label={`${block.name} summary`}>
      <TrainingTotals weeks={block.weeks} colour={accent} />
    </Card>
  );
}
