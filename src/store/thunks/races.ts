import type { RaceFields } from '@/rules/races/raceForm';

import { raceSaved } from '../slices/raceResults';
import type { SaveThunk } from '../types';
import { commitAction } from './commitAction';

export function addRace(fields: RaceFields): SaveThunk {
  return (dispatch, _getState, { createId }) =>
    dispatch(commitAction(raceSaved({ ...fields, id: createId() })));
}
