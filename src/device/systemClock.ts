import { AppState } from 'react-native';

import type { Clock } from './services';

export const systemClock: Clock = {
  getNow: () => new Date(),
  subscribeToResume: (listener) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
};
