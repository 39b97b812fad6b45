import type { Stopwatch } from '@/types/race';

import type { RootState } from '../types';
import { selectCollections } from './stored';

export function selectStopwatch(state: RootState): Stopwatch | null {
  return selectCollections(state).stopwatch;
}
