import { createSelector } from '@reduxjs/toolkit';

import { findPreviousRace, findSourceRace, sortRacesLatestFirst } from '@/rules/races/raceHistory';
import { buildTargets, DEFAULT_GOALS_SEC, getRunPaceSecPerKm } from '@/rules/races/targets';
import type { GoalTimes, RaceFormat, RaceResult } from '@/types/race';

import type { RootState } from '../types';
import { selectCollections, selectPlan } from './stored';

/** Latest first. */
export const selectRaces = createSelector(
  [(state: RootState) => selectCollections(state).raceResults],
  sortRacesLatestFirst,
);

export function selectRace(state: RootState, raceId: string): RaceResult | undefined {
  return selectRaces(state).find(({ id }) => id === raceId);
}

export function selectPreviousRace(state: RootState, race: RaceResult): RaceResult | null {
  return findPreviousRace(selectRaces(state), race);
}

export function selectGoalTimes(state: RootState): GoalTimes {
  return selectCollections(state).goalTimes;
}

function selectOwnGoalSec(state: RootState, format: RaceFormat): number | null {
  return selectGoalTimes(state)[format];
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

export function selectGoalOfferRace(state: RootState): RaceResult | undefined {
  return selectRaces(state).find(({ id }) => id === state.goalOffer?.raceId);
}
