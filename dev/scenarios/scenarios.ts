import { getNextMonday, shiftDate } from '@/rules/calendar';
import { type Collections, EMPTY_COLLECTIONS } from '@/types/collections';
import { SESSIONS_PER_CYCLE } from '@/types/plan';
import type { LocalDate } from '@/types/primitives';

import { buildHistory } from './buildHistory';
import { SAMPLE_RACE } from './sampleRace';

export interface Scenario {
  name: string;
  build(today: LocalDate): Collections;
}

/** The Monday start date that puts `today` in the given week of the plan. */
function getStartDateForWeek(today: LocalDate, week: number): LocalDate {
  return shiftDate(getNextMonday(today), -7 * week);
}

export const SCENARIOS = {
  freshInstall: { name: 'Fresh install', build: () => EMPTY_COLLECTIONS },
  midBuild: {
    name: 'Mid-Build with a race',
    build: (today) => ({
      ...buildHistory({ startDate: getStartDateForWeek(today, 5), sessionCount: 17 }),
      raceResults: [{ ...SAMPLE_RACE, date: shiftDate(today, -60) }],
      goalTimes: { full: 5400, half: null },
    }),
  },
  cycleFinished: {
    name: 'Cycle finished',
    build: (today) =>
      buildHistory({ startDate: getStartDateForWeek(today, 13), sessionCount: SESSIONS_PER_CYCLE }),
  },
  tenCycles: {
    name: 'Ten cycles',
    build: (today) =>
      buildHistory({
        startDate: getStartDateForWeek(today, 9),
        sessionCount: 9 * SESSIONS_PER_CYCLE + 33,
      }),
  },
} satisfies Record<string, Scenario>;
