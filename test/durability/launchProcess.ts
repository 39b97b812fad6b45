import { createAppStore } from '@/store/createAppStore';
import { selectCollections, selectReadFailures } from '@/store/selectors/stored';
import { launchApp } from '@/store/thunks/loading';

import { FaultyKeyValueStore } from './FaultyKeyValueStore';
import { toModel } from './model';
import { createTestServices } from '../support/createTestServices';

export type Disk = Map<string, string>;
export type AppProcess = Awaited<ReturnType<typeof launchProcess>>;

/** Launches a store that shares only `disk` with earlier launches. `faults` apply from the start. */
export async function launchProcess(disk: Disk, faults: FaultyKeyValueStore['faults'] = []) {
  const storage = new FaultyKeyValueStore(disk);
  storage.faults = faults;
  const store = createAppStore({ ...createTestServices(), storage });
  await store.dispatch(launchApp());
  return {
    storage,
    store,
    getModel: () => toModel(selectCollections(store.getState())),
    getReadFailures: () => selectReadFailures(store.getState()),
  };
}
