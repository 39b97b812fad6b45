import { memo, type ReactNode } from 'react';

import { NoteField } from '@/components/NoteField';
import { NOTE_FIELD_ID } from '@/rules/session/completionInput';
import type { WorkGroup } from '@/rules/session/workGroups';
import type { SessionDraft } from '@/types/sessionDraft';

import { BenchmarkCard } from './cards/BenchmarkCard';
import { CompletedCard } from './cards/CompletedCard';
import { SimulationCard } from './cards/SimulationCard';
import { SessionContext, type SessionContextValue } from './SessionContext';
import { SessionOverview } from './SessionOverview';
import { MainWork } from './work/MainWork';
import { SupportWorkCard } from './work/SupportWorkCard';

interface Props {
  context: SessionContextValue;
  draft: SessionDraft;
  groups: WorkGroup[];
  weightInputs: SessionDraft['weights'];
  /** Skips rendering, so that redrawing every exercise does not delay the share sheet above it. */
  isFrozen: boolean;
}

function arePropsEqual(_previous: Props, next: Props): boolean {
  return next.isFrozen;
}

export const SessionBody = memo(function SessionBody({
  context,
  draft,
  groups,
  weightInputs,
}: Props): ReactNode {
  const { template, logEntry, isEditable, editDraft, fieldFocus } = context;
  const { checkedSets, substitutions } = draft;
  const isBenchmark = template.assessment === 'benchmark';

  return (
    <SessionContext value={context}>
      <SessionOverview />
      {logEntry && <CompletedCard completion={logEntry.completion} />}
      {isBenchmark && <BenchmarkCard />}
      {template.assessment === 'simulation' && <SimulationCard />}
      <SupportWorkCard part="warmUp" checkedSets={checkedSets} substitutions={substitutions} />
      <MainWork groups={groups} draft={draft} weightInputs={weightInputs} />
      {template.coolDown.length > 0 && (
        <SupportWorkCard part="coolDown" checkedSets={checkedSets} substitutions={substitutions} />
      )}
      {isEditable && (
        <NoteField
          ref={fieldFocus.getFieldRef(NOTE_FIELD_ID)}
          value={draft.note}
          onChange={(note) => editDraft({ note })}
          placeholder={isBenchmark ? 'Your time, and how it went' : undefined}
        />
      )}
    </SessionContext>
  );
}, arePropsEqual);
