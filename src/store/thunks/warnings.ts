import { noticeDismissed, noticeShown } from '../slices/notice';
import type { AppThunk } from '../types';

export function showWarning(message: string): AppThunk {
  return (dispatch, getState) => {
    // A background warning must not hide that the athlete's own change was not saved.
    if (getState().notice?.kind === 'saveFailure') return;
    dispatch(noticeShown({ kind: 'warning', message }));
  };
}

/** Dismisses a warning that no longer applies, and leaves any other notice. */
export function dismissWarning(message: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().notice?.message === message) dispatch(noticeDismissed());
  };
}
