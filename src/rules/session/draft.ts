import type { SessionDraft } from '@/types/sessionDraft';

export type DraftKey = Pick<SessionDraft, 'cycleNumber' | 'sessionTemplateId'>;

/** A change to a draft. Its records hold only the entries that change. */
export type DraftPatch = Partial<Omit<SessionDraft, 'id' | keyof DraftKey>>;

export function getDraftId({ cycleNumber, sessionTemplateId }: DraftKey): string {
  return `${cycleNumber}:${sessionTemplateId}`;
}

export function createEmptyDraft(key: DraftKey): SessionDraft {
  return {
    id: getDraftId(key),
    ...key,
    note: '',
    weights: {},
    substitutions: {},
    checkedSets: {},
    countdown: null,
  };
}

/** Applies `patch` to a draft, or combines it with an earlier patch. */
export function applyDraftPatch<Target extends DraftPatch>(
  target: Target,
  patch: DraftPatch,
): Target {
  const { weights, substitutions, checkedSets } = patch;
  return {
    ...target,
    ...patch,
    ...(weights && { weights: { ...target.weights, ...weights } }),
    ...(substitutions && { substitutions: { ...target.substitutions, ...substitutions } }),
    ...(checkedSets && { checkedSets: { ...target.checkedSets, ...checkedSets } }),
  };
}

export function hasDraftContent(draft: SessionDraft): boolean {
  return (
    draft.note !== '' ||
    draft.countdown !== null ||
    Object.keys(draft.weights).length > 0 ||
    Object.values(draft.checkedSets).includes(true) ||
    Object.values(draft.substitutions).includes(true)
  );
}
