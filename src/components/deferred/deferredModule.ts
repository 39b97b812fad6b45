import { importDeferredExports } from './importDeferredExports';
import { LazyResource } from './LazyResource';

export const deferredModule = new LazyResource(async () => {
  const deferredExports = await importDeferredExports();
  await deferredExports.prepareCapture();
  return deferredExports;
});
