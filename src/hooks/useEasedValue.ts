import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useMotionDuration } from './useMotionDuration';

const DURATION_MS = 260;

/** An animated value, for transforms and opacity, that eases from `initial` to each new `target`. */
export function useEasedValue(target: number, initial = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(initial));
  const lastTarget = useRef(initial);
  const duration = useMotionDuration(DURATION_MS);

  useEffect(() => {
    if (lastTarget.current === target) return;
    lastTarget.current = target;
    Animated.timing(value, {
      toValue: target,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [value, target, duration]);

  return value;
}
