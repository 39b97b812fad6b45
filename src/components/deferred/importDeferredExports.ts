import type * as DeferredExports from './deferredExports';

/** A phone has one bundle, so only the evaluation of the module is deferred. */
export async function importDeferredExports(): Promise<typeof DeferredExports> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('./deferredExports');
}
