import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CourseStrip } from '@/components/races/CourseStrip';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/store';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { formatSegmentWork } from '@/rules/races/raceText';
import type { Lap } from '@/rules/races/stopwatch';
import type { RaceTargets } from '@/rules/races/targets';
import { selectPlan } from '@/store/selectors/stored';
import { STATION_COUNT, type Stopwatch } from '@/types/race';

import { LapClock } from './LapClock';

interface Props {
  stopwatch: Stopwatch;
  lap: Lap;
  targets: RaceTargets;
}

export function LapPanel({ stopwatch, lap, targets }: Props): ReactNode {
  const plan = useAppSelector(selectPlan);
  const { segment, isTransition } = lap;
  const work = formatSegmentWork(segment, stopwatch.format, plan);
  useScreenAwake();

  return (
    <View className="gap-1 rounded-[20px] bg-panel p-5">
      <Text variant="label" tone="white" className="opacity-80">
        Round {segment.round} of {STATION_COUNT}
      </Text>
      <Text variant="display" tone="white" headingLevel={2}>
        {isTransition ? 'Transition' : segment.name}
      </Text>
      <Text tone="white">{isTransition ? `Next: ${segment.name} · ${work}` : work}</Text>
      <LapClock stopwatch={stopwatch} lap={lap} />
      <CourseStrip
        splits={targets.splits}
        isHighlighted={({ clockSec }) => clockSec <= lap.targetEndSec}
      />
    </View>
  );
}
