import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** Hides while another screen covers its own, as when a reminder opens a session. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
