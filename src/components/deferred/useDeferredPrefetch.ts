import { useEffect } from 'react';

import { deferredModule } from './deferredModule';

const IDLE_TIMEOUT_MS = 300;

/** The component that needs the module loads it again, and reports a failure there. */
function ignoreFailure(): void {}

function prefetchModule(): void {
  deferredModule.load().catch(ignoreFailure);
}

/** Loads the deferred module once the first screen is idle, before the network can be lost. */
export function useDeferredPrefetch(isFirstScreenShown: boolean): void {
  useEffect(() => {
    if (!isFirstScreenShown) return;
    // Safari has no `requestIdleCallback`.
    if (typeof requestIdleCallback === 'undefined') {
      const timeout = setTimeout(prefetchModule, IDLE_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }
    const request = requestIdleCallback(prefetchModule, { timeout: IDLE_TIMEOUT_MS });
    return () => cancelIdleCallback(request);
  }, [isFirstScreenShown]);
}
