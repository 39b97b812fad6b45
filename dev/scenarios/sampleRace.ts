import type { RaceResult } from '@/types/race';

/** An invented result. Its splits and transitions add up to its total of 1:40:00. */
export const SAMPLE_RACE: RaceResult = {
  id: 'sample-race',
  date: '2026-11-21',
  eventName: 'Autumn Indoor Open',
  format: 'full',
  division: 'open_m',
  isSimulation: false,
  totalSec: 6000,
  runSplitsSec: [290, 320, 350, 350, 360, 350, 360, 400],
  stationSplitsSec: [280, 230, 400, 380, 310, 140, 390, 600],
  transitionsSec: 490,
};
