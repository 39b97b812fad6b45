/** Only Android has a hardware back button. */
export function useHardwareBack(_onBack: () => void): void {}
