import type { ReactNode, Ref } from 'react';
import { type TextInput, View } from 'react-native';

import { MovementGlyph } from '@/components/MovementGlyph';
import { Text } from '@/components/Text';
import { WeightField } from '@/components/WeightField';
import { findMovement } from '@/data/movements';
import { useAppSelector } from '@/hooks/store';
import { getExerciseName } from '@/rules/log/entryText';
import { selectPlan } from '@/store/selectors/stored';
import type { WeightInput } from '@/types/sessionDraft';

interface Props {
  exerciseId: string;
  colour: string;
  value: WeightInput;
  onChange: (value: WeightInput) => void;
  ref: Ref<TextInput>;
}

export function EntryWeightRow({ exerciseId, colour, ...fieldProps }: Props): ReactNode {
  const { units } = useAppSelector(selectPlan);
  const name = getExerciseName(exerciseId);
  const movement = findMovement(exerciseId) ?? { name, loadStep: null, loadNote: null };

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <MovementGlyph movementId={exerciseId} colour={colour} />
        <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="bodyStrong" className="shrink">
            {name}
          </Text>
          <Text variant="caption" tone="quiet">
            {movement.loadNote}
          </Text>
        </View>
      </View>
      <WeightField movement={movement} units={units} {...fieldProps} />
    </View>
  );
}
