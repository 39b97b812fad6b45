import { getMsUntilMidnight, toLocalDate } from '@/rules/calendar';

import { dateChanged } from '../slices/today';
import type { EffectThunk } from '../types';

/** Refreshes today's date at midnight and whenever the app resumes. */
export function startDateTracking(): EffectThunk {
  return (dispatch, _getState, { clock }) => {
    let midnightTimeout: ReturnType<typeof setTimeout> | undefined;

    function refreshDate(): void {
      const now = clock.getNow();
      dispatch(dateChanged(toLocalDate(now)));
      clearTimeout(midnightTimeout);
      midnightTimeout = setTimeout(refreshDate, getMsUntilMidnight(now));
    }

    refreshDate();
    const unsubscribe = clock.subscribeToResume(refreshDate);
    return () => {
      clearTimeout(midnightTimeout);
      unsubscribe();
    };
  };
}
