export class StorageFullError extends Error {
  constructor(key: string) {
    super(`Writing ${key} would exceed the storage quota.`);
  }
}

/** Stores JSON text. Each write is atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** @throws {StorageFullError} if the store has a quota and `value` does not fit. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Whether another writer, such as a second browser tab, can change the store. */
  readonly isShared: boolean;
  /** Runs `task` after all earlier tasks, while no other writer of this store runs one. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Calls `listener` when another writer changes the store. Returns the unsubscribe function. */
  subscribeToExternalWrites(listener: () => void): () => void;
}
