import { Mutex } from 'async-mutex';

import { asyncStorageItems } from './asyncStorageItems';
import type { KeyValueStore } from './KeyValueStore';

export function createKeyValueStore(): KeyValueStore {
  const mutex = new Mutex();
  return {
    ...asyncStorageItems,
    isShared: false,
    runExclusive: (task) => mutex.runExclusive(task),
    subscribeToExternalWrites: () => () => {},
  };
}
