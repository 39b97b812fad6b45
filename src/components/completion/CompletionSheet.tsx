import type { ReactNode } from 'react';

import type { Completion } from '@/types/completion';

import { CompletionHighlights } from './CompletionHighlights';
import { SessionShareSheet } from './SessionShareSheet';

interface Props {
  completion: Completion;
  /** Called for every way out but the Done button. */
  onDismiss: () => void;
  onDone: () => void;
}

/** The share sheet of a session that has just been completed. */
export function CompletionSheet({ completion, onDismiss, onDone }: Props): ReactNode {
  return (
    <SessionShareSheet completion={completion} onClose={onDismiss} onDone={onDone}>
      <CompletionHighlights completion={completion} />
    </SessionShareSheet>
  );
}
