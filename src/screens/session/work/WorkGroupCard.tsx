import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { WorkGroup } from '@/rules/session/workGroups';
import type { SessionDraft } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';
import { CircuitHeader } from './CircuitHeader';
import { ExerciseStep } from './ExerciseStep';
import { SetChecks } from './SetChecks';

interface Props {
  group: WorkGroup;
  draft: SessionDraft;
}

export function WorkGroupCard({ group, draft }: Props): ReactNode {
  const { isEditable } = useSessionContext();
  const isCircuit = group.kind === 'circuit';
  const nextSetKey = group.setKeys.find((setKey) => !draft.checkedSets[setKey]) ?? null;

  return (
    <Card className="gap-3">
      {isCircuit && <CircuitHeader group={group} />}
      {group.steps.map((step, index) => (
        <View key={index} className={clsx(isCircuit && 'border-t border-field pt-3')}>
          <ExerciseStep
            {...step}
            enteredWeight={draft.weights[step.movement.id]}
            timedSetKey={isCircuit ? null : nextSetKey}
          />
        </View>
      ))}
      {isEditable && (
        <SetChecks group={group} checkedSets={draft.checkedSets} countdown={draft.countdown} />
      )}
    </Card>
  );
}
