import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StationGlyph } from '@/components/StationGlyph';
import { Text } from '@/components/Text';
import { formatDose } from '@/rules/session/exerciseText';
import type { Exercise, Movement } from '@/types/programme';

import { useSessionContext } from '../SessionContext';
import { Dose } from './Dose';
import { ExerciseCue } from './ExerciseCue';
import { TimerButton } from './TimerButton';

interface Props {
  exercise: Exercise;
  movement: Movement;
}

export function SupportExerciseRow({ exercise, movement }: Props): ReactNode {
  const { isEditable } = useSessionContext();
  return (
    <View className="gap-1 border-t border-field py-3">
      <View className="flex-row flex-wrap items-center gap-x-2">
        {exercise.stationId && <StationGlyph stationId={exercise.stationId} size={18} />}
        <Text variant="bodyStrong" className="max-w-full grow basis-[6rem]">
          {movement.name}
        </Text>
        {isEditable && exercise.durationSec !== null ? (
          <TimerButton
            text={formatDose(exercise)}
            countdown={{
              setKey: null,
              label: movement.name,
              workSec: exercise.durationSec,
              restSec: exercise.restSec,
            }}
          />
        ) : (
          <Dose amount={formatDose(exercise)} restSec={exercise.restSec} />
        )}
      </View>
      <ExerciseCue exercise={exercise} movement={movement} advice={exercise.effort} />
    </View>
  );
}
