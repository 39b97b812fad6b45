import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { UndoCompletionDialog } from '@/components/completion/UndoCompletionDialog';
import type { Completion } from '@/types/completion';

interface Props {
  completion: Completion;
  disabled: boolean;
}

export function UndoButton({ completion, disabled }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Undo completion"
        variant="secondary"
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <UndoCompletionDialog
          completion={completion}
          title="Undo this session?"
          confirmLabel="Undo"
          onUndone={() => setIsConfirming(false)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
