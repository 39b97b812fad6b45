import type * as v from 'valibot';

import type { KeyValueStore } from '@/device/storage/KeyValueStore';
import { type Collections, collectionsSchema, EMPTY_COLLECTIONS } from '@/types/collections';

import { decodeEnvelope, type DecodeResult, encodeEnvelope } from './envelope';
import { type ReadFailure, UnreadableDataError } from './errors';
import { type Journal, journalSchema } from './journal';
import { COLLECTION_NAMES, getStorageKey, type StoredItemName } from './keys';

export interface StoredItems extends Collections {
  journal: Journal;
}

export interface EncodedItem {
  name: StoredItemName;
  data: unknown;
  /** Null for an empty item, which is stored as an absent key. */
  text: string | null;
}

const ITEM_NAMES: readonly StoredItemName[] = [...COLLECTION_NAMES, 'journal'];
const EMPTY_ITEMS: StoredItems = { ...EMPTY_COLLECTIONS, journal: [] };
const ITEM_SCHEMAS: Record<StoredItemName, v.GenericSchema> = {
  ...collectionsSchema.entries,
  journal: journalSchema,
};

export function encodeItem(name: StoredItemName, data: unknown): EncodedItem {
  const isEmpty = Array.isArray(data) ? data.length === 0 : data === EMPTY_ITEMS[name];
  return { name, data, text: isEmpty ? null : encodeEnvelope(name, data) };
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
    if (item.text === null) await this.removeItem(item.name);
    else await this.storage.setItem(getStorageKey(item.name), item.text);
    this.cache.set(item.name, item);
  }

  removeItem(name: StoredItemName): Promise<void> {
    return this.storage.removeItem(getStorageKey(name));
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
    if (text === null) return { ok: true, data: EMPTY_ITEMS[name] };

    const result = decodeEnvelope(text, ITEM_SCHEMAS[name]);
    if (result.ok) this.cache.set(name, { name, text, data: result.data });
    return result;
  }
}
