import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { applyDraftPatch, createEmptyDraft, type DraftPatch } from '@/rules/session/draft';
import { selectCycleNumber } from '@/store/selectors/progress';
import { selectSessionDraft } from '@/store/selectors/sessions';
import { draftEdited } from '@/store/slices/sessionDrafts';
import { commitAction } from '@/store/thunks/commitAction';
import type { SessionDraft } from '@/types/sessionDraft';

/**
 * Returns the stored draft overlaid with the edits that are not saved yet. An edit therefore shows
 * at once, stays on screen if its save fails, and is saved again with the next edit.
 */
export function useSessionDraft(
  sessionTemplateId: string,
): [draft: SessionDraft, editDraft: (patch: DraftPatch) => void] {
  const dispatch = useAppDispatch();
  const cycleNumber = useAppSelector(selectCycleNumber);
  const storedDraft = useAppSelector((state) => selectSessionDraft(state, sessionTemplateId));
  const [unsavedPatch, setUnsavedPatch] = useState<DraftPatch | null>(null);

  useEffect(() => {
    if (unsavedPatch === null) return;
    const action = draftEdited({ key: { cycleNumber, sessionTemplateId }, patch: unsavedPatch });
    void dispatch(commitAction(action)).then((isSaved) => {
      if (isSaved) setUnsavedPatch((latest) => (latest === unsavedPatch ? null : latest));
    });
  }, [dispatch, cycleNumber, sessionTemplateId, unsavedPatch]);

  const editDraft = useCallback((patch: DraftPatch) => {
    setUnsavedPatch((earlierPatch) => applyDraftPatch(earlierPatch ?? {}, patch));
  }, []);

  const draft = storedDraft ?? createEmptyDraft({ cycleNumber, sessionTemplateId });
  return [applyDraftPatch(draft, unsavedPatch ?? {}), editDraft];
}
