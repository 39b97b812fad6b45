import type { ReactNode } from 'react';

import { useSaveOnce } from '@/hooks/useSaveOnce';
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
  const saveOnce = useSaveOnce(onUndone);
  const deletedItems =
    completion.healthSampleId === null ? 'note and weights' : 'note, weights and health workout';

  return (
    <ConfirmDialog
      message={`The session leaves your log and counts as not done. Its ${deletedItems} are deleted. Badges you have earned stay.`}
      isDestructive
      onConfirm={() => saveOnce(commitAction(completionUndone({ completionId: completion.id })))}
      {...dialogProps}
    />
  );
}
