import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useAppSelector } from '@/hooks/store';
import { selectStopwatch } from '@/store/selectors/stopwatch';
import type { RaceFormat } from '@/types/race';

interface Props {
  format: RaceFormat;
}

export function StopwatchButton({ format }: Props): ReactNode {
  const hasStarted = useAppSelector((state) => selectStopwatch(state) !== null);
  return (
    <Button
      label={hasStarted ? 'Return to stopwatch' : 'Time a simulation'}
      icon="watch"
      variant="secondary"
      onPress={() => router.navigate(`/stopwatch?format=${format}`)}
    />
  );
}
