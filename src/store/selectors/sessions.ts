import { createSelector } from '@reduxjs/toolkit';

import { findSessionTemplate } from '@/data/programme';
import { getAgenda } from '@/rules/agenda';
import type { LogEntry } from '@/rules/logEntries';
import { findCompletion, getSessionIndex, type SessionPosition } from '@/rules/progress';
import { getScheduledTemplate, type ScheduledSession } from '@/rules/schedule';
import { getDraftId, hasDraftContent } from '@/rules/session/draft';
import type { SessionDraft } from '@/types/sessionDraft';

import type { RootState } from '../types';
import { selectLogEntries } from './log';
import {
  selectCycleNumber,
  selectCyclePosition,
  selectCycleProgress,
  selectSchedule,
} from './progress';
import { selectCollections } from './stored';

function selectSessionDrafts(state: RootState): SessionDraft[] {
  return selectCollections(state).sessionDrafts;
}

export function selectSessionDraft(
  state: RootState,
  sessionTemplateId: string,
): SessionDraft | undefined {
  const draftId = getDraftId({ cycleNumber: selectCycleNumber(state), sessionTemplateId });
  return selectSessionDrafts(state).find(({ id }) => id === draftId);
}

export function selectScheduledSession(
  state: RootState,
  position: SessionPosition,
): ScheduledSession | undefined {
  return selectSchedule(state)[getSessionIndex(position)];
}

export function selectSessionLogEntry(
  state: RootState,
  position: SessionPosition,
): LogEntry | undefined {
  const completion = findCompletion(selectCycleProgress(state), position);
  return completion && selectLogEntries(state).find((entry) => entry.completion === completion);
}

export const selectAgenda = createSelector([selectSchedule, selectCyclePosition], getAgenda);

export const selectMissedSessions = createSelector([selectSchedule], (schedule) =>
  schedule.filter(({ status }) => status === 'missed'),
);

/** Omits a draft from before a tier change, since its session is no longer in the schedule. */
export const selectSessionsUnderWay = createSelector(
  [selectSchedule, selectSessionDrafts],
  (schedule, drafts) =>
    drafts.filter(hasDraftContent).flatMap(({ sessionTemplateId }) => {
      const template = findSessionTemplate(sessionTemplateId);
      const session = template && schedule[getSessionIndex(template)];
      return session && getScheduledTemplate(session) === template ? [session] : [];
    }),
);
