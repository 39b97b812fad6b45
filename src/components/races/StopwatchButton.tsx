import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

import { useAppSelector } from '@/hooks/store';
import { selectStopwatch } from '@/store/selectors/stopwatch';
import type { RaceFormat } from '@/types/race';

import { Button } from '../Button';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant' | 'className'> {
  format: RaceFormat;
  /** The label while no stopwatch has been started. */
  startLabel: string;
}

export function StopwatchButton({ format, startLabel, ...buttonProps }: Props): ReactNode {
  const hasStarted = useAppSelector((state) => selectStopwatch(state) !== null);
  return (
    <Button
      label={hasStarted ? 'Return to stopwatch' : startLabel}
      icon="watch"
      onPress={() => router.navigate(`/stopwatch?format=${format}`)}
      {...buttonProps}
    />
  );
}
