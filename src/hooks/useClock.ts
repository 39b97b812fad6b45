import { createContext, use } from 'react';

import type { Clock } from '@/device/services';
import { systemClock } from '@/device/systemClock';

export const ClockContext = createContext<Clock>(systemClock);

export function useClock(): Clock {
  return use(ClockContext);
}
