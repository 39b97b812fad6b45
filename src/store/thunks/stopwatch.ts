import type { RaceFields } from '@/rules/races/raceForm';
import type { RaceFormat } from '@/types/race';

import { stopwatchResultSaved, stopwatchTapped } from '../slices/stopwatch';
import type { SaveThunk } from '../types';
import { commitAction } from './commitAction';
import { addRace } from './races';

/** Starts a stopwatch for `format`, or ends the current lap of the one that is running. */
export function tapStopwatch(format: RaceFormat): SaveThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(commitAction(stopwatchTapped({ format, timeMs: clock.getNow().getTime() })));
}

export function saveStopwatchResult(fields: RaceFields): SaveThunk {
  return addRace(fields, stopwatchResultSaved);
}
