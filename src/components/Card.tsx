import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** For a pressable card, which is a `Touchable` with these classes. */
export const CARD_CLASSES = 'rounded-2xl border border-border bg-card px-4';

interface Props extends ViewProps {
  /** A card of `rows` leaves the vertical padding to them. */
  variant?: 'padded' | 'rows';
}

export function Card({ variant = 'padded', className, ...props }: Props): ReactNode {
  return (
    <View className={clsx(CARD_CLASSES, variant === 'padded' && 'py-4', className)} {...props} />
  );
}
