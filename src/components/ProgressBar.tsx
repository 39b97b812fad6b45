import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  colour: string;
  trackColour: string;
  size?: 'thin' | 'thick';
}

/** Decorative: the view around it supplies the accessible value. */
export function ProgressBar({ fraction, colour, trackColour, size = 'thin' }: Props): ReactNode {
  return (
    <View
      className={clsx('overflow-hidden rounded-full', size === 'thin' ? 'h-1.5' : 'h-2.5')}
      style={{ backgroundColor: trackColour }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colour }}
      />
    </View>
  );
}
