import type { ReactNode } from 'react';

import { TimePanel } from '@/components/races/TimePanel';
import { Text } from '@/components/Text';
import { describeDifference } from '@/rules/races/raceText';
import { getStopwatchTimes } from '@/rules/races/stopwatch';
import type { Stopwatch } from '@/types/race';

interface Props {
  stopwatch: Stopwatch;
  goalSec: number;
}

export function FinishPanel({ stopwatch, goalSec }: Props): ReactNode {
  const totalSec = getStopwatchTimes(stopwatch).total;
  return (
    <TimePanel label="Finished" timeSec={totalSec}>
      <Text variant="lead" tone="white">
        {describeDifference(totalSec - goalSec, 'your goal')}
      </Text>
    </TimePanel>
  );
}
