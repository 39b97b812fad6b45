import { prepareCapture } from '@/device/sharing/prepareCapture';

import { importDeferredExports } from './importDeferredExports';
import { LazyResource } from './LazyResource';

export const deferredModule = new LazyResource(async () => {
  const [deferredExports] = await Promise.all([importDeferredExports(), prepareCapture()]);
  return deferredExports;
});
