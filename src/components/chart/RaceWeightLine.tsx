import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { usePalette } from '@/hooks/useColours';

import { Text } from '../Text';

/** Above this height the label would leave the plot, so it goes under the line. */
const MAX_FRACTION_FOR_LABEL_ABOVE = 0.88;

interface Props {
  /** From 0 at the bottom of the plot to 1 at the top. */
  fraction: number;
}

export function RaceWeightLine({ fraction }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View className="absolute inset-x-0 -mb-px h-0.5" style={{ bottom: `${fraction * 100}%` }}>
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={palette.secondary} strokeDasharray="4 4" />
      </Svg>
      <Text
        tone="secondary"
        fixedSize={11}
        className={clsx(
          'absolute left-1.5',
          fraction > MAX_FRACTION_FOR_LABEL_ABOVE ? 'top-1.5' : 'bottom-1.5',
        )}
      >
        Race weight
      </Text>
    </View>
  );
}
