import { type ReactNode, useMemo } from 'react';

import { BackHeader } from '@/components/BackHeader';
import { NoteField } from '@/components/NoteField';
import { Screen } from '@/components/Screen';
import { getBlockForWeek } from '@/data/blocks';
import { useAppSelector } from '@/hooks/store';
import { useBlockColours } from '@/hooks/useColours';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { getScheduledTemplate, type ScheduledSession } from '@/rules/schedule';
import { NOTE_FIELD_ID } from '@/rules/session/completionInput';
import { getWeightInputs, inferSubstitutions } from '@/rules/session/sessionWeights';
import { listWeightedSteps, listWorkGroups } from '@/rules/session/workGroups';
import { selectLatestWeights } from '@/store/selectors/log';
import { selectSessionLogEntry } from '@/store/selectors/sessions';
import { selectPlan } from '@/store/selectors/stored';

import { BenchmarkCard } from './cards/BenchmarkCard';
import { CompletedCard } from './cards/CompletedCard';
import { SimulationCard } from './cards/SimulationCard';
import { SessionFooter } from './footer/SessionFooter';
import { SessionContext } from './SessionContext';
import { SessionOverview } from './SessionOverview';
import { useSessionDraft } from './useSessionDraft';
import { MainWork } from './work/MainWork';
import { SupportWorkCard } from './work/SupportWorkCard';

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

  const isEditable = session.status !== 'done' && session.status !== 'locked';
  const context = useMemo(
    () => ({ template, block, plan, logEntry, isEditable, editDraft, fieldFocus }),
    [template, block, plan, logEntry, isEditable, editDraft, fieldFocus],
  );

  const substitutions = logEntry
    ? inferSubstitutions(template, logEntry.weights)
    : draft.substitutions;
  const groups = listWorkGroups(template, substitutions);
  const weightInputs = getWeightInputs(listWeightedSteps(groups), draft.weights, latestWeights);
  const isBenchmark = template.assessment === 'benchmark';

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
        footer={<SessionFooter draft={draft} weightInputs={weightInputs} />}
      >
        <SessionOverview />
        {logEntry && <CompletedCard completion={logEntry.completion} />}
        {isBenchmark && <BenchmarkCard />}
        {template.assessment === 'simulation' && <SimulationCard />}
        <SupportWorkCard part="warmUp" draft={draft} />
        <MainWork groups={groups} draft={draft} weightInputs={weightInputs} />
        {template.coolDown.length > 0 && <SupportWorkCard part="coolDown" draft={draft} />}
        {isEditable && (
          <NoteField
            ref={fieldFocus.getFieldRef(NOTE_FIELD_ID)}
            value={draft.note}
            onChange={(note) => editDraft({ note })}
            placeholder={isBenchmark ? 'Your time, and how it went' : undefined}
          />
        )}
      </Screen>
    </SessionContext>
  );
}
