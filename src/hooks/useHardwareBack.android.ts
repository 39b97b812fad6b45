import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the default action of the back button while the calling component is mounted. */
export function useHardwareBack(onBack: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
