import { Mutex } from 'async-mutex';

import { type KeyValueStore, StorageFullError } from '@/device/storage/KeyValueStore';

import { Emitter } from './Emitter';

/** In-memory storage. Two stores built on the same `items` act as two launches or two tabs. */
export class FakeKeyValueStore implements KeyValueStore {
  readonly externalWrites = new Emitter();
  isShared = false;
  /** The limit on `getUsage()`. */
  quota = Infinity;
  shouldFailRead: (key: string) => boolean = () => false;
  shouldFailWrite: (key: string) => boolean = () => false;
  private readonly mutex = new Mutex();

  constructor(readonly items = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    if (this.shouldFailRead(key)) throw new Error(`getItem(${key}) failed.`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.shouldFailWrite(key)) throw new Error(`setItem(${key}) failed.`);
    const growth = value.length - (this.items.get(key)?.length ?? 0);
    if (this.getUsage() + growth > this.quota) throw new StorageFullError(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.shouldFailWrite(key)) throw new Error(`removeItem(${key}) failed.`);
    this.items.delete(key);
  }

  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(task);
  }

  subscribeToExternalWrites = this.externalWrites.subscribe;

  /** The total length of the stored values. */
  getUsage(): number {
    return [...this.items.values()].reduce((total, value) => total + value.length, 0);
  }
}
