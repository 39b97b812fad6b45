import type { ReactNode } from 'react';

import { BlockCallout } from '@/components/progress/BlockCallout';
import { Text } from '@/components/Text';
import { getBlockForWeek } from '@/data/blocks';
import { useAppSelector } from '@/hooks/store';
import { selectCyclePosition } from '@/store/selectors/progress';

/** Shown during the first week of each block. */
export function BlockIntroduction(): ReactNode {
  const { week } = useAppSelector(selectCyclePosition);
  const block = getBlockForWeek(week);
  if (week !== block.weeks[0]) return null;

  return (
    <BlockCallout block={block} title={`Ahead in ${block.name}`}>
      <Text>{block.introduction}</Text>
    </BlockCallout>
  );
}
