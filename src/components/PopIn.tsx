import type { ReactNode } from 'react';
import { Animated } from 'react-native';

import { useEasedValue } from '@/hooks/useEasedValue';

interface Props {
  children: ReactNode;
}

export function PopIn({ children }: Props): ReactNode {
  const scale = useEasedValue(1, 0.3);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
