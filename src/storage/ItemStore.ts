import type * as v from 'valibot';

import type { KeyValueStore } from '@/device/storage/KeyValueStore';
import { type Collections, collectionsSchema, EMPTY_COLLECTIONS } from '@/types/collections';

import { decodeEnvelope, type DecodeResult, encodeEnvelope } from './envelope';
import { type ReadFailure, UnreadableDataError } from './errors';
import { type Journal, journalSchema } from './journal';
import { getStorageKey, ITEM_NAMES, type StoredItemName } from './keys';

interface StoredItems extends Collections {
  journal: Journal;
}

export interface EncodedItem {
  name: StoredItemName;
  data: unknown;
  /** Null for an empty item, which is stored as an absent key. */
  text: string | null;
}

const EMPTY_ITEMS: StoredItems = { ...EMPTY_COLLECTIONS, journal: [] };
const ITEM_SCHEMAS: Record<StoredItemName, v.GenericSchema> = {
  ...collectionsSchema.entries,
  journal: journalSchema,
};

export function encodeItem(name: StoredItemName, data: unknown): EncodedItem {
  const text = encodeEnvelope(name, data);
  const isEmpty = text === encodeEnvelope(name, EMPTY_ITEMS[name]);
  return { name, data, text: isEmpty ? null : text };
}

/** Reads and writes validated items, one per key. Unchanged text decodes to the same object. */
export class ItemStore {
  private readonly cache = new Map<StoredItemName, EncodedItem>();

  constructor(private readonly storage: KeyValueStore) {}

  /** @throws {UnreadableDataError} listing every item that cannot be read. */
  async readAll(): Promise<StoredItems> {
    const results = await Promise.all(
      ITEM_NAMES.map(async (name) => ({ name, result: await this.readItem(name) })),
    );
    const items = { ...EMPTY_ITEMS };
    const failures: ReadFailure[] = [];
    for (const { name, result } of results) {
      if (result.ok) Object.assign(items, { [name]: result.data });
      else failures.push({ name, reason: result.reason });
    }
    if (failures.length > 0) throw new UnreadableDataError(failures);
    return items;
  }

  async writeItem(item: EncodedItem): Promise<void> {
    const key = getStorageKey(item.name);
    if (item.text === null) await this.storage.removeItem(key);
    else await this.storage.setItem(key, item.text);
    this.cache.set(item.name, item);
  }

  async writeItems(items: readonly EncodedItem[]): Promise<void> {
    for (const item of items) await this.writeItem(item);
  }

  removeItem(name: StoredItemName): Promise<void> {
    return this.writeItem(encodeItem(name, EMPTY_ITEMS[name]));
  }

  /** The length of `item` minus that of the stored value that it would replace. */
  getGrowth(item: EncodedItem): number {
    return (item.text?.length ?? 0) - (this.cache.get(item.name)?.text?.length ?? 0);
  }

  private async readItem(name: StoredItemName): Promise<DecodeResult<unknown>> {
    let text: string | null;
    try {
      text = await this.storage.getItem(getStorageKey(name));
    } catch {
      return { ok: false, reason: 'readFailed' };
    }
    const cachedItem = this.cache.get(name);
    if (cachedItem?.text === text) return { ok: true, data: cachedItem.data };

    const result: DecodeResult<unknown> =
      text === null
        ? { ok: true, data: EMPTY_ITEMS[name] }
        : decodeEnvelope(text, ITEM_SCHEMAS[name]);
    if (result.ok) this.cache.set(name, { name, text, data: result.data });
    return result;
  }
}
