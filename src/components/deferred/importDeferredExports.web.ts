import type * as DeferredExports from './deferredExports';

export async function importDeferredExports(): Promise<typeof DeferredExports> {
  return import('./deferredExports');
}
