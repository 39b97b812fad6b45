import type { ReactNode } from 'react';
import { type PointsArray, Scatter } from 'victory-native';

import { useBlockColours } from '@/hooks/useColours';
import type { Block } from '@/types/programme';

interface Props {
  block: Block;
  /** One point for each week of the cycle. */
  points: PointsArray;
}

export function BlockMarkers({ block, points }: Props): ReactNode {
  const { accent } = useBlockColours(block);
  const [firstWeek, lastWeek] = block.weeks;
  return <Scatter points={points.slice(firstWeek - 1, lastWeek)} radius={4.5} color={accent} />;
}
