import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';

import { useBrowserExitGuard } from '@/hooks/useBrowserExitGuard';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  /** To leave after a save, first render with this false, then navigate from an effect. */
  hasUnsavedChanges: boolean;
}

/** Asks before the screen is left by its Back button, a swipe or Android's back button. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  useBrowserExitGuard(hasUnsavedChanges);

  if (blockedAction === null) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
