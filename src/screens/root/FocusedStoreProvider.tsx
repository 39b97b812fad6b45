import { useIsFocused } from 'expo-router';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { Provider, useStore } from 'react-redux';

import { createPausableStore } from '@/store/createPausableStore';

interface Props {
  children: ReactNode;
}

/**
 * Withholds store updates from a tab until it has focus. Hidden tabs then cost nothing on a save,
 * and a progress ring fills when it can be seen.
 */
export function FocusedStoreProvider({ children }: Props): ReactNode {
  const store = useStore();
  const isFocused = useIsFocused();
  const [pausableStore] = useState(() => createPausableStore(store));

  useLayoutEffect(() => pausableStore.setPaused(!isFocused), [pausableStore, isFocused]);

  return <Provider store={pausableStore}>{children}</Provider>;
}
