import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getProgressProps } from '@/components/getProgressProps';
import { ProgressBar } from '@/components/ProgressBar';
import { usePalette } from '@/hooks/useColours';
import type { Badge, BadgeProgress } from '@/rules/achievements/badges';

import { BlockProgressBar } from './BlockProgressBar';

interface Props {
  badge: Badge;
  progress: BadgeProgress;
}

export function BadgeProgressBar({ badge, progress: { count, target } }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View {...getProgressProps(badge.name, count, target)} aria-valuetext={`${count} of ${target}`}>
      {badge.block ? (
        <BlockProgressBar block={badge.block} fraction={count / target} />
      ) : (
        <ProgressBar
          fraction={count / target}
          colour={palette.secondary}
          trackColour={palette.field}
        />
      )}
    </View>
  );
}
