import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { playSuccessHaptic } from '@/device/haptics';
import { useAppDispatch } from '@/hooks/store';
import { parseCompletionInput } from '@/rules/session/completionInput';
import { completeSession } from '@/store/thunks/completions';
import type { SessionDraft } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';
import { ActiveControls } from './ActiveControls';
import { CompletionConfirmation } from './CompletionConfirmation';
import { PreviewNotice } from './PreviewNotice';
import { UndoButton } from './UndoButton';

export type CompletionPhase = 'idle' | 'saving' | 'confirming';

interface Props {
  draft: SessionDraft;
  weightInputs: SessionDraft['weights'];
  phase: CompletionPhase;
  onPhaseChange: (phase: CompletionPhase) => void;
}

export function SessionFooter({ draft, weightInputs, phase, onPhaseChange }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { template, logEntry, isEditable, fieldFocus } = useSessionContext();

  async function saveCompletion(): Promise<void> {
    const result = parseCompletionInput(weightInputs, draft.note);
    if (!result.ok) {
      fieldFocus.focusField(result.invalidFieldId);
      return;
    }
    Keyboard.dismiss();
    onPhaseChange('saving');
    const isSaved = await dispatch(completeSession(template, result.input));
    if (isSaved) playSuccessHaptic();
    onPhaseChange(isSaved ? 'confirming' : 'idle');
  }

  if (isEditable) return <ActiveControls countdown={draft.countdown} onComplete={saveCompletion} />;
  if (!logEntry) return <PreviewNotice />;
  if (phase === 'idle') return <UndoButton completion={logEntry.completion} />;
  return (
    <CompletionConfirmation
      completion={logEntry.completion}
      onDismiss={() => onPhaseChange('idle')}
    />
  );
}
