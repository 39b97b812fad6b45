/** A browser scales `rem` with its text size by itself. */
export function useScaledRem(): void {}
