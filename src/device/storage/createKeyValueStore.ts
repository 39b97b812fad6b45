import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import type { KeyValueStore } from './KeyValueStore';

/**
 * On iOS a value of this length has its own file, which is replaced atomically. When a value
 * becomes shorter, its file is deleted before the new value is saved, and a crash loses both.
 */
const MIN_VALUE_LENGTH = 1025;

function isErrorForKey(error: unknown, key: string): boolean {
  return error instanceof Error && 'key' in error && error.key === key;
}

export function createKeyValueStore(): KeyValueStore {
  const mutex = new Mutex();
  // After iOS fails to read a key's file, it reports the key as absent until the app restarts.
  const unreadableKeys = new Set<string>();

  return {
    async getItem(key) {
      const value = await AsyncStorage.getItem(key).catch((error: unknown) => {
        if (isErrorForKey(error, key)) unreadableKeys.add(key);
        throw error;
      });
      if (value === null && unreadableKeys.has(key)) {
        throw new Error(`The file of ${key} exists but could not be read.`);
      }
      return value?.trimEnd() ?? null;
    },
    setItem: (key, value) => AsyncStorage.setItem(key, value.padEnd(MIN_VALUE_LENGTH)),
    async removeItem(key) {
      // Removing a key that iOS reports as absent would leave its file to fail the next launch.
      if (unreadableKeys.has(key)) await AsyncStorage.setItem(key, ''.padEnd(MIN_VALUE_LENGTH));
      await AsyncStorage.removeItem(key);
      unreadableKeys.delete(key);
    },
    isShared: false,
    runExclusive: (task) => mutex.runExclusive(task),
    subscribeToExternalWrites: () => () => {},
  };
}
