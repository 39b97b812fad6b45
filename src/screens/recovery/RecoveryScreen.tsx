import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { InlineMessage } from '@/components/InlineMessage';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { selectReadFailures } from '@/store/selectors/stored';
import { launchApp, resetUnreadableData } from '@/store/thunks/loading';

import { describeReset, ITEM_LABELS, REASON_LABELS } from './recoveryText';

const NEWER_VERSION_EXPLANATION = {
  icon: 'download',
  title: 'Update Sledline',
  message:
    'Your data was saved by a newer version of the app. It is untouched, and opens once you update.',
} as const;

const UNREADABLE_EXPLANATION = {
  icon: 'life-buoy',
  title: 'Some data can’t be read',
  message:
    'Nothing has been changed. Try again first. If that fails, you can reset just the part below.',
} as const;

export function RecoveryScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const failures = useAppSelector(selectReadFailures);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [hasRetried, setHasRetried] = useState(false);
  const needsUpdate = failures.some(({ reason }) => reason === 'newerVersion');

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
          <Button label="Try again" onPress={retryLoading} />
          {!needsUpdate && (
            <Button
              label="Reset this data"
              variant="quietDanger"
              onPress={() => setIsConfirmingReset(true)}
            />
          )}
        </>
      }
    >
      <EmptyState
        {...(needsUpdate ? NEWER_VERSION_EXPLANATION : UNREADABLE_EXPLANATION)}
        headingLevel={1}
      >
        <Card className="gap-3">
          {failures.map(({ name, reason }) => (
            <View key={name} className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Text variant="bodyStrong">{ITEM_LABELS[name]}</Text>
              <Text variant="caption" tone="secondary">
                {REASON_LABELS[reason]}
              </Text>
            </View>
          ))}
        </Card>
        <InlineMessage tone="warning" message={hasRetried ? 'It still can’t be opened.' : null} />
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
