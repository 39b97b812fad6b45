import { asyncStorageItems } from './asyncStorageItems';
import type { KeyValueStore } from './KeyValueStore';

const LOCK_NAME = 'sledline/storage';

export function createKeyValueStore(): KeyValueStore {
  return {
    ...asyncStorageItems,
    isShared: true,
    runExclusive: (task) => navigator.locks.request(LOCK_NAME, task),
    subscribeToExternalWrites: (listener) => {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
}
