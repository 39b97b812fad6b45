import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { WeightField } from '@/components/WeightField';
import { describeLastWeight } from '@/rules/session/exerciseText';
import { getFieldInput, getStepSuggestionKg } from '@/rules/session/sessionWeights';
import type { WorkStep } from '@/rules/session/workGroups';
import { formatWeight } from '@/rules/weights/units';
import { createWeightInput, getInputWeightKg } from '@/rules/weights/weightInput';
import type { WeightInput } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';
import { TintedButton } from './TintedButton';

interface Props {
  step: WorkStep;
  enteredWeight: WeightInput | undefined;
}

export function WeightEditor({ step, enteredWeight }: Props): ReactNode {
  const { movement } = step;
  const { plan, latestWeights, editDraft, fieldFocus } = useSessionContext();
  const lastWeight = latestWeights.get(movement.id);
  const input = getFieldInput(enteredWeight, lastWeight);
  const suggestionKg = getStepSuggestionKg(step, plan);
  const suggestion = suggestionKg === null ? null : formatWeight(suggestionKg, plan.units);
  const isSuggestionUsed = getInputWeightKg(input) === suggestionKg;

  function changeWeight(nextInput: WeightInput): void {
    editDraft({ weights: { [movement.id]: nextInput } });
  }

  return (
    <>
      <WeightField
        ref={fieldFocus.getFieldRef(movement.id)}
        movement={movement}
        units={plan.units}
        value={input}
        onChange={changeWeight}
      >
        {suggestion !== null && (
          <TintedButton
            text={isSuggestionUsed ? suggestion : `Use ${suggestion}`}
            label={`Use ${suggestion} for ${movement.name}`}
            icon={isSuggestionUsed ? 'check' : undefined}
            className="min-w-[6.5rem]"
            onPress={() => changeWeight(createWeightInput(suggestionKg))}
          />
        )}
      </WeightField>
      <Text variant="caption" tone="quiet">
        {describeLastWeight(movement, lastWeight, plan.units)}
      </Text>
    </>
  );
}
