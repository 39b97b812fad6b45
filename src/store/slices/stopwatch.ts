import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { countFinishedLaps, recordTap } from '@/rules/races/stopwatch';
import { EMPTY_COLLECTIONS } from '@/types/collections';
import type { RaceFormat, RaceResult } from '@/types/race';

interface Tap {
  /** Used only by the first tap, which starts the stopwatch. */
  format: RaceFormat;
  timeMs: number;
}

export const stopwatchSlice = createSlice({
  name: 'stopwatch',
  initialState: EMPTY_COLLECTIONS.stopwatch,
  reducers: {
    stopwatchTapped: (stopwatch, { payload }: PayloadAction<Tap>) =>
      recordTap(stopwatch ?? { format: payload.format, tapTimesMs: [] }, payload.timeMs),
    stopwatchTapUndone: (stopwatch) => {
      if (stopwatch && countFinishedLaps(stopwatch) > 0) stopwatch.tapTimesMs.pop();
    },
    stopwatchDiscarded: () => null,
    /** `raceResults` adds the result in the same commit, so a crash cannot lose or repeat it. */
    stopwatchResultSaved: (_stopwatch, _action: PayloadAction<RaceResult>) => null,
  },
});

export const { stopwatchTapped, stopwatchTapUndone, stopwatchDiscarded, stopwatchResultSaved } =
  stopwatchSlice.actions;
