import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** From -1 to 1. The bar runs left of the centre for faster, and right for slower. */
  fraction: number;
}

/** Decorative: the row around it gives the difference in words. */
export function DifferenceBar({ fraction }: Props): ReactNode {
  return (
    <View className="mb-1 mt-2 h-2 w-full rounded-full bg-page">
      <View
        className={clsx(
          'absolute inset-y-0',
          fraction > 0 ? 'left-1/2 rounded-r-full bg-ink' : 'right-1/2 rounded-l-full bg-outline',
        )}
        style={{ width: `${Math.abs(fraction) * 50}%` }}
      />
      <View className="absolute -inset-y-0.5 left-1/2 w-px bg-outline" />
    </View>
  );
}
