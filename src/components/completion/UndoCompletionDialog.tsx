import { type ReactNode, useRef } from 'react';

import { useAppDispatch } from '@/hooks/store';
import { completionUndone } from '@/store/events';
import { commitAction } from '@/store/thunks/commitAction';
import type { Completion } from '@/types/completion';

import { ConfirmDialog } from '../ConfirmDialog';

interface Props {
  completion: Completion;
  title: string;
  confirmLabel: string;
  /** Called once, after the completion has been deleted from storage. */
  onUndone: () => void;
  onCancel: () => void;
}

export function UndoCompletionDialog({ completion, onUndone, ...dialogProps }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const isUndoing = useRef(false);
  const deletedItems =
    completion.healthSampleId === null ? 'note and weights' : 'note, weights and health workout';

  async function undoCompletion(): Promise<void> {
    if (isUndoing.current) return;
    isUndoing.current = true;
    const isSaved = await dispatch(commitAction(completionUndone({ completionId: completion.id })));
    if (isSaved) onUndone();
    else isUndoing.current = false;
  }

  return (
    <ConfirmDialog
      message={`The session leaves your log and counts as not done. Its ${deletedItems} are deleted. Badges you have earned stay.`}
      isDestructive
      onConfirm={undoCompletion}
      {...dialogProps}
    />
  );
}
