import { createSelector } from '@reduxjs/toolkit';

import { findSourceRace, sortRacesLatestFirst } from '@/rules/races/raceHistory';
import { buildTargets, DEFAULT_GOALS_SEC, getRunPaceSecPerKm } from '@/rules/races/targets';
import type { RaceFormat } from '@/types/race';

import type { RootState } from '../types';
import { selectCollections, selectPlan } from './stored';

/** Latest first. */
export const selectRaces = createSelector(
  [(state: RootState) => selectCollections(state).raceResults],
  sortRacesLatestFirst,
);

function selectOwnGoalSec(state: RootState, format: RaceFormat): number | null {
  return selectCollections(state).goalTimes[format];
}

export const selectRaceTargets = createSelector(
  [
    selectRaces,
    selectOwnGoalSec,
    (state: RootState) => selectPlan(state).division,
    (_state: RootState, format: RaceFormat) => format,
  ],
  (races, ownGoalSec, division, format) =>
    buildTargets(
      { format, division, totalSec: ownGoalSec ?? DEFAULT_GOALS_SEC[format] },
      findSourceRace(races, format),
    ),
);

/** The mean of the run targets. Null until the athlete sets a goal for `format`. */
export function selectRacePaceSecPerKm(state: RootState, format: RaceFormat): number | null {
  if (selectOwnGoalSec(state, format) === null) return null;
  return getRunPaceSecPerKm(selectRaceTargets(state, format));
}
