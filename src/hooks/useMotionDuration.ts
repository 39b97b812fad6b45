import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const IsMotionReducedContext = createContext(false);

export function useSystemReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

/** Returns `durationMs`, or 0 if the athlete has asked the system for reduced motion. */
export function useMotionDuration(durationMs: number): number {
  return use(IsMotionReducedContext) ? 0 : durationMs;
}
