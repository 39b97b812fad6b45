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

interface Props {
  draft: SessionDraft;
  weightInputs: SessionDraft['weights'];
  /** True from the tap on Complete until the share sheet closes or the save fails. */
  isCompleting: boolean;
  onCompletingChange: (isCompleting: boolean) => void;
}

export function SessionFooter({
  draft,
  weightInputs,
  isCompleting,
  onCompletingChange,
}: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { template, logEntry, isEditable, fieldFocus } = useSessionContext();

  async function saveCompletion(): Promise<void> {
    const result = parseCompletionInput(weightInputs, draft.note);
    if (!result.ok) {
      fieldFocus.focusField(result.invalidFieldId);
      return;
    }
    Keyboard.dismiss();
    onCompletingChange(true);
    const isSaved = await dispatch(completeSession(template, result.input));
    if (isSaved) playSuccessHaptic();
    else onCompletingChange(false);
  }

  if (isEditable) return <ActiveControls countdown={draft.countdown} onComplete={saveCompletion} />;
  if (!logEntry) return <PreviewNotice />;
  if (!isCompleting) return <UndoButton completion={logEntry.completion} />;
  return (
    <CompletionConfirmation
      completion={logEntry.completion}
      onDismiss={() => onCompletingChange(false)}
    />
  );
}
