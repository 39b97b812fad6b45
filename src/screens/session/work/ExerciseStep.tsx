import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDuration } from '@/rules/durationFormats';
import { describeRaceLoad, formatDose } from '@/rules/session/exerciseText';
import type { WorkStep } from '@/rules/session/workGroups';
import type { WeightInput } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';
import { Dose } from './Dose';
import { ExerciseCue } from './ExerciseCue';
import { GoalPace } from './GoalPace';
import { MovementTile } from './MovementTile';
import { TimerButton } from './TimerButton';
import { WeightEditor } from './WeightEditor';
import { WeightReadout } from './WeightReadout';

interface Props extends WorkStep {
  enteredWeight: WeightInput | undefined;
  /** The set that finishing this exercise's timer checks. */
  timedSetKey: string | null;
}

export const ExerciseStep = memo(function ExerciseStep({
  enteredWeight,
  timedSetKey,
  ...step
}: Props): ReactNode {
  const { exercise, movement, isFirstOccurrence } = step;
  const { plan, isEditable } = useSessionContext();
  const raceLoad = describeRaceLoad(movement, plan);
  const subtitle = raceLoad ?? exercise.effort;
  const hasWeight = movement.loaded && isFirstOccurrence;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <MovementTile movement={movement} />
        <View className="max-w-full grow basis-[6rem]">
          <Text variant="lead" headingLevel={3}>
            {movement.name}
          </Text>
          {subtitle !== null && (
            <Text variant="caption" tone="secondary">
              {subtitle}
            </Text>
          )}
          {movement.runPace !== null && <GoalPace runPace={movement.runPace} />}
        </View>
        <Dose amount={formatDose(exercise)} restSec={exercise.restSec} />
      </View>
      {isFirstOccurrence && (
        <ExerciseCue exercise={exercise} movement={movement} advice={raceLoad && exercise.effort} />
      )}
      {hasWeight &&
        (isEditable ? (
          <WeightEditor step={step} enteredWeight={enteredWeight} />
        ) : (
          <WeightReadout step={step} />
        ))}
      {isEditable && exercise.durationSec !== null && (
        <TimerButton
          text={`Time ${formatDuration(exercise.durationSec)}`}
          countdown={{
            setKey: timedSetKey,
            label: movement.name,
            workSec: exercise.durationSec,
            restSec: exercise.restSec,
          }}
        />
      )}
    </View>
  );
});
