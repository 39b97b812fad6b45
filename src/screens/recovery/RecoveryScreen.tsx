import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { InlineMessage } from '@/components/InlineMessage';
import { Screen } from '@/components/Screen';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectReadFailures } from '@/store/selectors/stored';
import { launchApp, resetUnreadableData } from '@/store/thunks/loading';

import { FailureList } from './FailureList';
import { describeReset, EXPLANATIONS, getRecoveryKind } from './recoveryText';

export function RecoveryScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const failures = useAppSelector(selectReadFailures);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [hasRetried, setHasRetried] = useState(false);
  const kind = getRecoveryKind(failures);
  const { retryAdvice, ...explanation } = EXPLANATIONS[kind];

  async function retryLoading(): Promise<void> {
    await dispatch(launchApp());
    setHasRetried(true);
  }

  function resetData(): void {
    setIsConfirmingReset(false);
    void dispatch(resetUnreadableData());
  }

  return (
    <Screen
      footer={
        <>
          <InlineMessage tone="warning" message={hasRetried ? retryAdvice : null} />
          <Button label="Try again" onPress={retryLoading} />
          {kind === 'missingPlan' && (
            <Button label="Set up my plan" variant="secondary" onPress={resetData} />
          )}
          {kind === 'unreadable' && (
            <Button
              label="Reset this data"
              variant="quietDanger"
              onPress={() => setIsConfirmingReset(true)}
            />
          )}
        </>
      }
    >
      <EmptyState {...explanation} headingLevel={1}>
        <FailureList failures={failures} />
      </EmptyState>
      {isConfirmingReset && (
        <ConfirmDialog
          title="Reset this data?"
          message={describeReset(failures)}
          confirmLabel="Reset"
          isDestructive
          onConfirm={resetData}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
