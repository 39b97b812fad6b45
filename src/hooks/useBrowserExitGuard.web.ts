import { useEffect } from 'react';

import { navigateBack } from './navigateBack';

function redirectHistoryTraversal(event: NavigateEvent): void {
  if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  navigateBack();
}

/**
 * While `isActive`, the browser confirms a reload or a close, and its back button goes through the
 * navigator, where `usePreventRemove` can block it.
 */
export function useBrowserExitGuard(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener('beforeunload', (event) => event.preventDefault(), options);
    // Older browsers have no Navigation API.
    window.navigation?.addEventListener('navigate', redirectHistoryTraversal, options);
    return () => controller.abort();
  }, [isActive]);
}
