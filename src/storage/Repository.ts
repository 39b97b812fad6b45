import type { KeyValueStore } from '@/device/storage/KeyValueStore';
import type { Collections } from '@/types/collections';

import { type EncodedItem, encodeItem, ItemStore } from './ItemStore';
import { diffCollections, type Journal, replayJournal } from './journal';
import type { StoredItemName } from './keys';

interface Snapshot {
  collections: Collections;
  journal: Journal;
}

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
  /** The known content of storage, or null when it must be read again. */
  private snapshot: Snapshot | null = null;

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
    // Encoding first rejects an oversized collection before anything is written.
    const items = encodeJournalledCollections({ collections, journal });

    // A write that reports failure may still have landed, so a failure leaves no snapshot.
    this.snapshot = null;
    if (previous.journal.length === 0 && changes.length <= 1) {
      await this.writeItems(items);
      this.snapshot = { collections, journal: [] };
    } else {
      if (changes.length > 0) await this.items.writeItem(encodeItem('journal', journal));
      if (await this.tryCheckpoint(items)) this.snapshot = { collections, journal: [] };
    }
    return collections;
  }

  async removeItems(names: readonly StoredItemName[]): Promise<void> {
    this.snapshot = null;
    for (const name of names) await this.items.removeItem(name);
  }

  private async readSnapshot(): Promise<Snapshot> {
    this.snapshot = null;
    const { journal, ...collections } = await this.items.readAll();
    this.snapshot = { collections: replayJournal(collections, journal), journal };
    return this.snapshot;
  }

  private async writeItems(items: readonly EncodedItem[]): Promise<void> {
    for (const item of items) await this.items.writeItem(item);
  }

  /** A failure here loses nothing: the journal stays, and the next update repeats these writes. */
  private async tryCheckpoint(items: readonly EncodedItem[]): Promise<boolean> {
    try {
      await this.writeItems(items);
      await this.items.removeItem('journal');
      return true;
    } catch {
      return false;
    }
  }
}
