import { encodeItem } from '@/storage/ItemStore';
import { COLLECTION_NAMES, getStorageKey } from '@/storage/keys';
import type { Collections } from '@/types/collections';

/** The storage keys and values that hold `collections`. */
export function encodeCollections(collections: Collections): [key: string, value: string][] {
  return COLLECTION_NAMES.flatMap((name) => {
    const { text } = encodeItem(name, collections[name]);
    return text === null ? [] : [[getStorageKey(name), text]];
  });
}
