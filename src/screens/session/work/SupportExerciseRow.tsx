import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StationGlyph } from '@/components/StationGlyph';
import { Text } from '@/components/Text';
import { formatDose } from '@/rules/session/exerciseText';
import type { Exercise, Movement } from '@/types/programme';

import { Dose } from './Dose';
import { ExerciseCue } from './ExerciseCue';
import { TimerButton } from './TimerButton';

interface Props {
  exercise: Exercise;
  movement: Movement;
}

export function SupportExerciseRow({ exercise, movement }: Props): ReactNode {
  return (
    <View className="gap-1 border-t border-field py-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {exercise.stationId && <StationGlyph stationId={exercise.stationId} size={18} />}
        <Text variant="bodyStrong" className="shrink grow basis-[6rem]">
          {movement.name}
        </Text>
        <Dose amount={formatDose(exercise)} restSec={exercise.restSec} />
      </View>
      <ExerciseCue exercise={exercise} movement={movement} advice={exercise.effort} />
      <TimerButton exercise={exercise} name={movement.name} setKey={null} />
    </View>
  );
}
