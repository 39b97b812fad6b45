import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { UndoCompletionDialog } from '@/components/completion/UndoCompletionDialog';
import type { Completion } from '@/types/completion';

interface Props {
  completion: Completion;
}

export function UndoButton({ completion }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Undo completion" variant="secondary" onPress={() => setIsConfirming(true)} />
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
