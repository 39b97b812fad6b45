import { Repository } from '@/storage/Repository';

import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';

/** The collections that the next launch would read. */
export function loadFromDisk(disk: Map<string, string>) {
  return new Repository(new FakeKeyValueStore(disk)).loadCollections();
}
