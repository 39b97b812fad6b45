import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SplitTarget } from '@/rules/races/targets';

interface Props {
  splits: readonly SplitTarget[];
  isHighlighted: (split: SplitTarget) => boolean;
}

/** Decorative: the 16 segments on a panel, each as wide as its share of the race. */
export function CourseStrip({ splits, isHighlighted }: Props): ReactNode {
  return (
    <View className="my-1.5 h-5 flex-row gap-0.5">
      {splits.map((split) => (
        <View
          key={split.segment.id}
          className={clsx('rounded-[4px]', isHighlighted(split) ? 'bg-white' : 'bg-white/35')}
          style={{ flex: split.targetSec }}
        />
      ))}
    </View>
  );
}
