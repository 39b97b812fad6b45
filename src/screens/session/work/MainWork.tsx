import type { ReactNode } from 'react';

import { Section } from '@/components/Section';
import { useBlockColours } from '@/hooks/useColours';
import { formatQuantity } from '@/rules/labels';
import { getStepSuggestionKg, getUnusedSuggestions } from '@/rules/session/sessionWeights';
import { countSets, listWeightedSteps, type WorkGroup } from '@/rules/session/workGroups';
import type { SessionDraft } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';
import { TintedButton } from './TintedButton';
import { WorkGroupCard } from './WorkGroupCard';

interface Props {
  groups: WorkGroup[];
  draft: SessionDraft;
  weightInputs: SessionDraft['weights'];
}

export function MainWork({ groups, draft, weightInputs }: Props): ReactNode {
  const { template, block, plan, isEditable, editDraft } = useSessionContext();
  const { accent } = useBlockColours(block);
  const { checkedCount, totalCount } = countSets(template, draft.checkedSets);
  const totalText = formatQuantity(totalCount, 'set');
  const suggestedSteps = listWeightedSteps(groups).filter(
    (step) => getStepSuggestionKg(step, plan) !== null,
  );
  const suggestions = getUnusedSuggestions(suggestedSteps, weightInputs, plan);
  const areAllUsed = Object.keys(suggestions).length === 0;

  return (
    <Section
      title="Main work"
      detail={isEditable ? `${checkedCount} of ${totalText}` : totalText}
      colour={accent}
    >
      {isEditable && suggestedSteps.length > 1 && (
        <TintedButton
          text={areAllUsed ? 'Suggested loads in use' : 'Use all suggested loads'}
          icon={areAllUsed ? 'check' : 'zap'}
          onPress={() => editDraft({ weights: suggestions })}
        />
      )}
      {groups.map((group, index) => (
        <WorkGroupCard key={index} group={group} draft={draft} />
      ))}
    </Section>
  );
}
