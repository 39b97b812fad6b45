import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_COLLECTIONS } from '@/types/collections';
import type { RaceResult } from '@/types/race';

import { stopwatchResultSaved } from './stopwatch';

export const raceResultsSlice = createSlice({
  name: 'raceResults',
  initialState: EMPTY_COLLECTIONS.raceResults,
  reducers: {
    raceSaved: (races, { payload: race }: PayloadAction<RaceResult>) => {
      const index = races.findIndex(({ id }) => id === race.id);
      if (index === -1) races.push(race);
      else races[index] = race;
    },
    raceDeleted: (races, { payload }: PayloadAction<{ raceId: string }>) =>
      races.filter(({ id }) => id !== payload.raceId),
  },
  extraReducers: (builder) => {
    builder.addCase(stopwatchResultSaved, (races, { payload: race }) => {
      races.push(race);
    });
  },
});

export const { raceSaved, raceDeleted } = raceResultsSlice.actions;
