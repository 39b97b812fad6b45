import type { UnknownAction } from '@reduxjs/toolkit';

import type { RaceFields } from '@/rules/races/raceForm';
import type { RaceResult } from '@/types/race';

import { goalOfferOpened } from '../slices/goalOffer';
import { raceSaved } from '../slices/raceResults';
import type { SaveThunk } from '../types';
import { commitAction } from './commitAction';

export function addRace(
  fields: RaceFields,
  createAction: (race: RaceResult) => UnknownAction = raceSaved,
): SaveThunk {
  return async (dispatch, _getState, { createId }) => {
    const race = { ...fields, id: createId() };
    const isSaved = await dispatch(commitAction(createAction(race)));
    if (isSaved) dispatch(goalOfferOpened({ raceId: race.id }));
    return isSaved;
  };
}
