import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { getStepSuggestionKg } from '@/rules/session/sessionWeights';
import type { WorkStep } from '@/rules/session/workGroups';
import { formatWeight } from '@/rules/weights/units';

import { useSessionContext } from '../SessionContext';

interface Props {
  step: WorkStep;
}

/** The logged weight of a completed session, or the suggested load of a preview. */
export function WeightReadout({ step }: Props): ReactNode {
  const { plan, logEntry } = useSessionContext();
  const { id, loadNote } = step.movement;
  const weightKg = logEntry
    ? logEntry.weights.find(({ exerciseId }) => exerciseId === id)?.weightKg
    : getStepSuggestionKg(step, plan);
  if (!weightKg) return null;

  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-xl bg-page px-3.5 py-2.5"
    >
      <Text variant="caption" tone="secondary" className="shrink">
        {logEntry ? 'Logged' : 'Suggested'}
        {loadNote !== null && `, ${loadNote}`}
      </Text>
      <Text variant="figureMedium">{formatWeight(weightKg, plan.units)}</Text>
    </View>
  );
}
