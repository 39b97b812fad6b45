import AsyncStorage from '@react-native-async-storage/async-storage';

import { type KeyValueStore, StorageFullError } from './KeyValueStore';
import { MARKER_KEY, TabMutex } from './TabMutex.web';

function isQuotaError(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'QuotaExceededError';
}

export function createKeyValueStore(): KeyValueStore {
  const mutex = new TabMutex();
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    async setItem(key, value) {
      await AsyncStorage.setItem(key, value).catch((error: unknown) => {
        throw isQuotaError(error) ? new StorageFullError(key) : error;
      });
      mutex.recordWrite();
    },
    async removeItem(key) {
      await AsyncStorage.removeItem(key);
      mutex.recordWrite();
    },
    isShared: true,
    runExclusive: (task) => mutex.runExclusive(task),
    subscribeToExternalWrites(listener) {
      function handleStorageEvent({ key }: StorageEvent): void {
        if (key !== MARKER_KEY) listener();
      }
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}
