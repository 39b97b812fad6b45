import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';

import { useMotionDuration } from '@/hooks/useMotionDuration';
import type { BlockProgress } from '@/rules/progress';

import { getProgressProps } from './getProgressProps';
import { Text } from './Text';

const FILL_DURATION_MS = 700;

const SIZES = {
  small: { diameter: 58, strokeWidth: 6, fontSize: 13 },
  large: { diameter: 98, strokeWidth: 9, fontSize: 22 },
} as const;

interface Props {
  progress: BlockProgress;
  size: keyof typeof SIZES;
  colour: string;
  trackColour: string;
  /** The percentage to fill from on mount. By default the ring fills only when progress changes. */
  initialPercent?: number;
}

export function BlockRing({
  progress,
  size,
  colour,
  trackColour,
  initialPercent,
}: Props): ReactNode {
  const { block, percent, completedCount, totalCount } = progress;
  const { diameter, strokeWidth, fontSize } = SIZES[size];
  const duration = useMotionDuration(FILL_DURATION_MS);
  const [prefill] = useState(initialPercent ?? percent);

  return (
    <View {...getProgressProps(`${block.name} progress`, completedCount, totalCount)}>
      <AnimatedCircularProgress
        size={diameter}
        width={strokeWidth}
        fill={percent}
        prefill={prefill}
        duration={percent === prefill ? 0 : duration}
        rotation={0}
        lineCap="round"
        tintColor={colour}
        backgroundColor={trackColour}
      />
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="figure" colour={colour} fixedSize={fontSize}>
          {percent}%
        </Text>
        {size === 'large' && (
          <Text colour={colour} fixedSize={12}>
            {completedCount} of {totalCount}
          </Text>
        )}
      </View>
    </View>
  );
}
