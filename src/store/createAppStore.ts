import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '@/device/services';
import { toLocalDate } from '@/rules/calendar';
import { Repository } from '@/storage/Repository';

import { rootReducer } from './rootReducer';
import type { AppDispatch, Dependencies, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const dependencies: Dependencies = { ...services, repository: new Repository(services.storage) };
  return configureStore({
    reducer: rootReducer,
    preloadedState: { today: toLocalDate(services.clock.getNow()) },
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole training history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: dependencies }).middleware),
  });
}
