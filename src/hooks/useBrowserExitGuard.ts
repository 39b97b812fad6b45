/** Only a browser can leave a screen without going through the navigator. */
export function useBrowserExitGuard(_isActive: boolean): void {}
