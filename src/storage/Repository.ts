import { type KeyValueStore, StorageFullError } from '@/device/storage/KeyValueStore';
import { sumValues } from '@/rules/numbers';
import type { Collections } from '@/types/collections';

import { type ReadFailure, UnreadableDataError } from './errors';
import { type EncodedItem, encodeItem, ItemStore } from './ItemStore';
import { assertValidChanges, diffCollections, type Journal, replayJournal } from './journal';
import type { StoredItemName } from './keys';
import { listItemsToReset, listMissingItems } from './recovery';

interface Snapshot {
  collections: Collections;
  journal: Journal;
  /** The item whose write has failed since, and which may hold either its old or its new value. */
  unconfirmedItemName?: StoredItemName;
}

const EMPTY_JOURNAL_ITEM = encodeItem('journal', []);

function encodeJournalledCollections({ collections, journal }: Snapshot): EncodedItem[] {
  const names = new Set(journal.map(({ collection }) => collection));
  return [...names].map((name) => encodeItem(name, collections[name]));
}

/**
 * Makes a change to several collections atomic, on storage that is atomic only per key.
 * Call every method inside `KeyValueStore.runExclusive`.
 */
export class Repository {
  private readonly items: ItemStore;
  /** The confirmed content of storage, or null when it must be read. */
  private snapshot: Snapshot | null = null;
  private wasPlanReset = false;

  constructor(private readonly storage: KeyValueStore) {
    this.items = new ItemStore(storage);
  }

  /** Writes nothing. @throws {UnreadableDataError} */
  async loadCollections(): Promise<Collections> {
    return (await this.readSnapshot()).collections;
  }

  /** Resolves once the result of `transform` is durable. */
  async updateCollections(transform: (current: Collections) => Collections): Promise<Collections> {
    const previous =
      this.snapshot && !this.storage.isShared ? this.snapshot : await this.readSnapshot();
    const collections = transform(previous.collections);
    const changes = diffCollections(previous.collections, collections);
    const journal = [...previous.journal, ...changes];
    // An invalid or oversized value is rejected here, before anything is written.
    assertValidChanges(changes);
    const items = encodeJournalledCollections({ collections, journal });

    await this.rollBackUnconfirmedItem(previous);
    if (previous.journal.length === 0 && items.length <= 1) {
      if (items[0]) await this.commitItem(previous, items[0]);
      this.snapshot = { collections, journal: [] };
    } else {
      if (changes.length > 0) await this.commitJournal(previous, journal, items);
      this.snapshot = { collections, journal: (await this.tryCheckpoint(items)) ? [] : journal };
    }
    return collections;
  }

  /** Removes those of `names` that are still unreadable, since a read can fail only briefly. */
  async resetItems(names: readonly StoredItemName[]): Promise<void> {
    const failures = (await this.listReadFailures()).filter(({ name }) => names.includes(name));
    const namesToRemove = listItemsToReset(failures);
    await this.removeItems(namesToRemove);
    this.wasPlanReset ||= namesToRemove.includes('plan');
  }

  async removeItems(names: readonly StoredItemName[]): Promise<void> {
    this.snapshot = null;
    for (const name of names) await this.items.removeItem(name);
  }

  private async readSnapshot(): Promise<Snapshot> {
    this.snapshot = null;
    const { journal, ...storedCollections } = await this.items.readAll();
    const collections = replayJournal(storedCollections, journal);
    const failures = listMissingItems(collections).filter(
      ({ name }) => name !== 'plan' || !this.wasPlanReset,
    );
    if (failures.length > 0) throw new UnreadableDataError(failures);
    this.snapshot = { collections, journal };
    return this.snapshot;
  }

  private async listReadFailures(): Promise<ReadFailure[]> {
    try {
      await this.readSnapshot();
      return [];
    } catch (error) {
      if (error instanceof UnreadableDataError) return error.failures;
      throw error;
    }
  }

  /** Reading the item would prove nothing: iOS serves a failed write back from its memory cache. */
  private async rollBackUnconfirmedItem(snapshot: Snapshot): Promise<void> {
    const { collections, journal, unconfirmedItemName: name } = snapshot;
    if (name === undefined) return;
    await this.items.writeItem(encodeItem(name, name === 'journal' ? journal : collections[name]));
  }

  /** The one write that decides whether an update has happened. */
  private async commitItem(previous: Snapshot, item: EncodedItem): Promise<void> {
    this.snapshot = { ...previous, unconfirmedItemName: item.name };
    await this.items.writeItem(item);
  }

  private async commitJournal(
    previous: Snapshot,
    journal: Journal,
    items: readonly EncodedItem[],
  ): Promise<void> {
    try {
      await this.commitItem(previous, encodeItem('journal', journal));
    } catch (error) {
      // Full storage has no room for a journal, but a deletion must still be able to free space.
      const growth = sumValues(items.map((item) => this.items.getGrowth(item)));
      if (!(error instanceof StorageFullError) || growth > 0) throw error;
      await this.writeWithoutJournal(items);
    }
  }

  /** A failure here loses nothing: the journal stays, and the next update repeats these writes. */
  private async tryCheckpoint(items: readonly EncodedItem[]): Promise<boolean> {
    try {
      await this.items.writeItems([...items, EMPTY_JOURNAL_ITEM]);
    } catch (error) {
      if (!(error instanceof StorageFullError)) return false;
      // The journal holds every added record, so removing it frees the room that they need.
      await this.writeWithoutJournal(items);
    }
    return true;
  }

  /** Not atomic. Only a browser has a quota, and it makes all these writes in one task. */
  private writeWithoutJournal(items: readonly EncodedItem[]): Promise<void> {
    const shrinkingFirst = [...items].sort(
      (a, b) => this.items.getGrowth(a) - this.items.getGrowth(b),
    );
    return this.items.writeItems([EMPTY_JOURNAL_ITEM, ...shrinkingFirst]);
  }
}
