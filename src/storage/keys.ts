import * as v from 'valibot';

import { type CollectionName, collectionsSchema } from '@/types/collections';

export type StoredItemName = CollectionName | 'journal';

export const collectionNameSchema = v.keyof(collectionsSchema);
export const COLLECTION_NAMES: readonly CollectionName[] = collectionNameSchema.options;
export const ITEM_NAMES: readonly StoredItemName[] = [...COLLECTION_NAMES, 'journal'];

export function getStorageKey(name: StoredItemName): string {
  return `sledline/${name}`;
}
