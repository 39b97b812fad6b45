import { createContext, use } from 'react';

import type { FieldFocus } from '@/hooks/useFieldFocus';
import type { LogEntry } from '@/rules/logEntries';
import type { DraftPatch } from '@/rules/session/draft';
import type { WeightEntry } from '@/types/completion';
import type { Plan } from '@/types/plan';
import type { Block, SessionTemplate } from '@/types/programme';

/** What every part of the screen needs. It omits the draft, so typing does not change it. */
export interface SessionContextValue {
  template: SessionTemplate;
  block: Block;
  plan: Plan;
  latestWeights: ReadonlyMap<string, WeightEntry>;
  /** Set once the session is completed. */
  logEntry: LogEntry | undefined;
  /** False for a completed session and for a preview. */
  isEditable: boolean;
  editDraft(patch: DraftPatch): void;
  fieldFocus: FieldFocus;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSessionContext(): SessionContextValue {
  const value = use(SessionContext);
  if (value === null) throw new Error('useSessionContext requires a SessionContext provider.');
  return value;
}
