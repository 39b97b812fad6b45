import { type ReactNode, useMemo, useState } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { Screen } from '@/components/Screen';
import { getBlockForWeek } from '@/data/blocks';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { getScheduledTemplate, type ScheduledSession } from '@/rules/schedule';
import { getWeightInputs, inferSubstitutions } from '@/rules/session/sessionWeights';
import { listWeightedSteps, listWorkGroups } from '@/rules/session/workGroups';
import { selectLatestWeights } from '@/store/selectors/log';
import { selectSessionLogEntry } from '@/store/selectors/sessions';
import { selectPlan } from '@/store/selectors/stored';

import { type CompletionPhase, SessionFooter } from './footer/SessionFooter';
import { SessionBody } from './SessionBody';
import { SessionContext } from './SessionContext';
import { useSessionDraft } from './useSessionDraft';

interface Props {
  session: ScheduledSession;
}

export function SessionDetail({ session }: Props): ReactNode {
  const template = getScheduledTemplate(session);
  const block = getBlockForWeek(session.week);
  const { accent } = useBlockColours(block);
  const plan = useAppSelector(selectPlan);
  const logEntry = useAppSelector((state) => selectSessionLogEntry(state, session));
  const latestWeights = useAppSelector(selectLatestWeights);
  const [draft, editDraft] = useSessionDraft(template.id);
  const fieldFocus = useFieldFocus();
  const [completionPhase, setCompletionPhase] = useState<CompletionPhase>('idle');

  const isEditable = session.status !== 'done' && session.status !== 'locked';
  const context = useMemo(
    () => ({ template, block, plan, latestWeights, logEntry, isEditable, editDraft, fieldFocus }),
    [template, block, plan, latestWeights, logEntry, isEditable, editDraft, fieldFocus],
  );

  const substitutions = logEntry
    ? inferSubstitutions(template, logEntry.weights)
    : draft.substitutions;
  const groups = useMemo(() => listWorkGroups(template, substitutions), [template, substitutions]);
  const weightInputs = getWeightInputs(listWeightedSteps(groups), draft.weights, latestWeights);

  return (
    <SessionContext value={context}>
      <Screen
        header={
          <BackHeader
            eyebrow={`${block.name} · Week ${session.week} · Session ${session.dayIndex}`}
            eyebrowColour={accent}
            title={template.title}
          />
        }
        footer={
          <SessionFooter
            draft={draft}
            weightInputs={weightInputs}
            phase={completionPhase}
            onPhaseChange={setCompletionPhase}
          />
        }
      >
        <SessionBody
          context={context}
          draft={draft}
          groups={groups}
          weightInputs={weightInputs}
          isFrozen={
            completionPhase === 'saving' || (completionPhase === 'confirming' && !isEditable)
          }
        />
      </Screen>
    </SessionContext>
  );
}
