import { setImmediate } from 'node:timers/promises';

import type { Services } from '@/device/services';
import { createAppStore } from '@/store/createAppStore';
import { startEffects } from '@/store/effects/startEffects';

const stopFunctions: (() => void)[] = [];

afterEach(() => stopFunctions.splice(0).forEach((stopEffects) => stopEffects()));

/** The fakes use no timers, so one turn of the event loop finishes all their pending work. */
export async function flushPromises() {
  await setImmediate();
}

/** Launches the app without its screens. Call it again with the same services to relaunch. */
export async function launchStore(services: Services) {
  const store = createAppStore(services);
  const stopEffects = store.dispatch(startEffects());
  stopFunctions.push(stopEffects);
  await flushPromises();
  return Object.assign(store, { stopEffects });
}
