import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import type { FieldFocus } from '@/hooks/useFieldFocus';
import type { EntryForm } from '@/rules/log/entryForm';
import { getExerciseName } from '@/rules/log/entryText';
import { createWeightInput } from '@/rules/weights/weightInput';

import { EntryWeightRow } from './EntryWeightRow';

interface Props {
  weights: EntryForm['weights'];
  addableExerciseIds: readonly string[];
  colour: string;
  getFieldRef: FieldFocus['getFieldRef'];
  onChange: (weights: EntryForm['weights']) => void;
}

export function EntryWeights({
  weights,
  addableExerciseIds,
  colour,
  getFieldRef,
  onChange,
}: Props): ReactNode {
  const fields = Object.entries(weights);
  if (fields.length === 0) return null;

  return (
    <Section title="Weights" detail="Leave one blank to clear it" colour={colour}>
      <Card className="gap-4">
        {fields.map(([exerciseId, input]) => (
          <EntryWeightRow
            key={exerciseId}
            ref={getFieldRef(exerciseId)}
            exerciseId={exerciseId}
            colour={colour}
            value={input}
            onChange={(value) => onChange({ ...weights, [exerciseId]: value })}
          />
        ))}
        {addableExerciseIds.length > 0 && (
          <View className="-mb-3 flex-row flex-wrap gap-x-4 border-t border-border pt-1">
            {addableExerciseIds.map((exerciseId) => (
              <TextButton
                key={exerciseId}
                text={`Add ${getExerciseName(exerciseId).toLowerCase()}`}
                className="max-w-full"
                onPress={() => onChange({ ...weights, [exerciseId]: createWeightInput(null) })}
              />
            ))}
          </View>
        )}
      </Card>
    </Section>
  );
}
