import { type PropsWithChildren, useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { createAppStore } from '@/store/createAppStore';

import { createTestServices } from './createTestServices';

export const SAFE_AREA_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

/** Wraps a component under test in an empty store and the insets of a phone with a home bar. */
export function PhoneProviders({ children }: PropsWithChildren) {
  const [store] = useState(() => createAppStore(createTestServices()));
  return (
    <StoreProvider store={store}>
      <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>{children}</SafeAreaInsetsContext>
    </StoreProvider>
  );
}
