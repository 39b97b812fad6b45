import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { getMovement } from '@/data/movements';
import type { Exercise, Movement } from '@/types/programme';

import { useSessionContext } from '../SessionContext';

interface Props {
  exercise: Exercise;
  movement: Movement;
  /** A further instruction, without its full stop. */
  advice?: string | null;
}

export function ExerciseCue({ exercise, movement, advice }: Props): ReactNode {
  const { isEditable, editDraft } = useSessionContext();
  const { substitute } = exercise;
  const isSubstituted = movement.id !== exercise.id;

  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text variant="caption" tone="secondary" className="max-w-full grow basis-[8rem]">
        {advice ? `${movement.cue} ${advice}.` : movement.cue}
      </Text>
      {isEditable && substitute && (
        <TextButton
          text={isSubstituted ? 'Swap back' : substitute.prompt}
          label={
            isSubstituted
              ? `Swap back to ${exercise.name}`
              : `${substitute.prompt} Swap to ${getMovement(substitute.id).name}`
          }
          className="max-w-full"
          onPress={() => editDraft({ substitutions: { [exercise.id]: !isSubstituted } })}
        />
      )}
    </View>
  );
}
