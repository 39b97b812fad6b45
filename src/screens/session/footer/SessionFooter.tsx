import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { CompletionSheet } from '@/components/completion/CompletionSheet';
import { playSuccessHaptic } from '@/device/haptics';
import { navigateBack } from '@/hooks/navigateBack';
import { useAppDispatch } from '@/hooks/store';
import { parseCompletionInput } from '@/rules/session/completionInput';
import { completeSession } from '@/store/thunks/completions';
import type { SessionDraft } from '@/types/sessionDraft';

import { useSessionContext } from '../SessionContext';
import { ActiveControls } from './ActiveControls';
import { PreviewNotice } from './PreviewNotice';
import { UndoButton } from './UndoButton';

interface Props {
  draft: SessionDraft;
  weightInputs: SessionDraft['weights'];
}

export function SessionFooter({ draft, weightInputs }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { template, logEntry, isEditable, fieldFocus } = useSessionContext();
  const [isSheetRequested, setIsSheetRequested] = useState(false);

  async function saveCompletion(): Promise<void> {
    const result = parseCompletionInput(weightInputs, draft.note);
    if (!result.ok) {
      fieldFocus.focusField(result.invalidFieldId);
      return;
    }
    Keyboard.dismiss();
    // Requested before the save, so that the sheet opens in the render that shows the completion.
    setIsSheetRequested(true);
    const isSaved = await dispatch(completeSession(template, result.input));
    if (isSaved) playSuccessHaptic();
    else setIsSheetRequested(false);
  }

  function leaveSession(): void {
    setIsSheetRequested(false);
    navigateBack();
  }

  if (isEditable) return <ActiveControls countdown={draft.countdown} onComplete={saveCompletion} />;
  if (!logEntry) return <PreviewNotice />;
  return (
    <>
      {/* Disabled under the sheet, where the second tap of a double tap on Complete would land. */}
      <UndoButton completion={logEntry.completion} disabled={isSheetRequested} />
      {isSheetRequested && (
        <CompletionSheet
          completion={logEntry.completion}
          onDismiss={() => setIsSheetRequested(false)}
          onDone={leaveSession}
        />
      )}
    </>
  );
}
