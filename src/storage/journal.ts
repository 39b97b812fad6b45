import * as v from 'valibot';

import { type CollectionName, type Collections, collectionsSchema } from '@/types/collections';

import { UnreadableDataError } from './errors';
import { COLLECTION_NAMES, collectionNameSchema } from './keys';

const recordSchema = v.looseObject({ id: v.string() });

const changeSchema = v.variant('operation', [
  v.object({
    operation: v.literal('replace'),
    collection: collectionNameSchema,
    value: v.unknown(),
  }),
  v.object({
    operation: v.literal('merge'),
    collection: collectionNameSchema,
    upserts: v.array(recordSchema),
    deletedIds: v.array(v.string()),
  }),
]);

/**
 * A write-ahead log of changes that may not have reached their collections. Replaying it is
 * idempotent, so it does not matter how many of those writes landed.
 */
export const journalSchema = v.array(changeSchema);

export type Journal = v.InferOutput<typeof journalSchema>;
type Change = Journal[number];
type StoredRecord = v.InferOutput<typeof recordSchema>;

function diffRecords(
  collection: CollectionName,
  previous: readonly StoredRecord[],
  next: readonly StoredRecord[],
): Change {
  const previousRecords = new Set(previous);
  const nextIds = new Set(next.map(({ id }) => id));
  return {
    operation: 'merge',
    collection,
    upserts: next.filter((record) => !previousRecords.has(record)),
    deletedIds: previous.filter(({ id }) => !nextIds.has(id)).map(({ id }) => id),
  };
}

/** Compares by reference, because reducers keep the identity of whatever they do not change. */
export function diffCollections(previous: Collections, next: Collections): Journal {
  return COLLECTION_NAMES.filter((name) => previous[name] !== next[name]).map((collection) => {
    const previousValue = previous[collection];
    const value = next[collection];
    return Array.isArray(previousValue) && Array.isArray(value) && value.length > 0
      ? diffRecords(collection, previousValue, value)
      : { operation: 'replace', collection, value };
  });
}

/** One invalid record would make its whole collection unreadable at the next launch. */
export function assertValidChanges(changes: Journal): void {
  for (const change of changes) {
    const schema: v.GenericSchema = collectionsSchema.entries[change.collection];
    v.assert(schema, change.operation === 'replace' ? change.value : change.upserts);
  }
}

function applyChange(value: unknown, change: Change): unknown {
  if (change.operation === 'replace') return change.value;
  const records: StoredRecord[] = Array.isArray(value) ? value : [];
  const recordsById = new Map([...records, ...change.upserts].map((record) => [record.id, record]));
  change.deletedIds.forEach((id) => recordsById.delete(id));
  return [...recordsById.values()];
}

/** @throws {UnreadableDataError} if `journal` produces invalid collections. */
export function replayJournal(collections: Collections, journal: Journal): Collections {
  if (journal.length === 0) return collections;
  const values: Record<CollectionName, unknown> = { ...collections };
  for (const change of journal) {
    values[change.collection] = applyChange(values[change.collection], change);
  }
  if (v.is(collectionsSchema, values)) return values;
  throw new UnreadableDataError([{ name: 'journal', reason: 'corrupt' }]);
}
