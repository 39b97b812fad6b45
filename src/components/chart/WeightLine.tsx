import { DashPathEffect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { CartesianChart, Line, Scatter } from 'victory-native';

import { BLOCKS } from '@/data/blocks';
import { usePalette } from '@/hooks/useColours';
import { WEEKS_PER_CYCLE } from '@/types/plan';

import { BlockMarkers } from './BlockMarkers';
import type { ChartPoint } from './ChartPoint';

/** `ChartAxes` draws the axes, so the plot fills the canvas. */
const HIDDEN_AXIS = { tickCount: 0, lineWidth: 0, labelOffset: 0 };

interface Props {
  data: ChartPoint[];
}

/** Import this only through `loadWeightLine`, because Skia must be ready first. */
export function WeightLine({ data }: Props): ReactNode {
  const palette = usePalette();
  return (
    <CartesianChart
      data={data}
      xKey="week"
      yKeys={['fraction']}
      domain={{ x: [0.5, WEEKS_PER_CYCLE + 0.5], y: [0, 1] }}
      xAxis={HIDDEN_AXIS}
      yAxis={[HIDDEN_AXIS]}
    >
      {({ points: { fraction: points } }) => (
        <>
          {/* The dotted line shows only across weeks with no entry, where the solid one breaks. */}
          <Line points={points} connectMissingData color={palette.quiet} strokeWidth={1.5}>
            <DashPathEffect intervals={[2, 3]} />
          </Line>
          <Line points={points} color={palette.ink} strokeWidth={2} strokeJoin="round" />
          <Scatter points={points} radius={6.5} color={palette.card} />
          {BLOCKS.map((block) => (
            <BlockMarkers key={block.id} block={block} points={points} />
          ))}
        </>
      )}
    </CartesianChart>
  );
}
