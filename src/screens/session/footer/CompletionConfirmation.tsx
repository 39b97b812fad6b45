import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import { CompletionSheet } from '@/components/completion/CompletionSheet';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { navigateBack } from '@/hooks/navigateBack';
import { useBlockColours } from '@/hooks/useColours';
import type { Completion } from '@/types/completion';

import { useSessionContext } from '../SessionContext';

interface Props {
  completion: Completion;
  onDismiss: () => void;
}

/** Replaces Complete with a label and not a button, so the second tap of a double tap is inert. */
export function CompletionConfirmation({ completion, onDismiss }: Props): ReactNode {
  const { solid } = useBlockColours(useSessionContext().block);
  // False on the first render, so the label is drawn without waiting for the sheet to mount.
  const isSheetMounted = useDeferredValue(true, false);

  return (
    <>
      <View
        role="status"
        className="flex-row items-center justify-center gap-2 rounded-xl py-[15.5px]"
        style={{ backgroundColor: solid }}
      >
        <Icon name="check" size={18} tone="white" />
        <Text variant="bodyStrong" tone="white">
          Session saved
        </Text>
      </View>
      {isSheetMounted && (
        <CompletionSheet completion={completion} onDismiss={onDismiss} onDone={navigateBack} />
      )}
    </>
  );
}
