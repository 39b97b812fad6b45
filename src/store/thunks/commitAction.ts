import type { UnknownAction } from '@reduxjs/toolkit';

import { UnreadableDataError, ValueTooLargeError } from '@/storage/errors';

import { reduceCollections } from '../reduceCollections';
import { noticeShown } from '../slices/notice';
import { actionCommitted } from '../slices/stored';
import type { SaveThunk } from '../types';
import { unlockAchievements } from '../unlockAchievements';

function describeSaveError(error: unknown): string {
  if (error instanceof UnreadableDataError) {
    return 'Couldn’t save, because your stored data can’t be read. Reopen Sledline to recover it.';
  }
  if (!(error instanceof ValueTooLargeError)) {
    return 'Couldn’t save. Your device may be out of space. Free some up, then try again.';
  }
  const remedy =
    error.itemName === 'sessionDrafts' ? 'Shorten the note' : 'Delete some of your oldest entries';
  return `Couldn’t save: this is more than Sledline can store. ${remedy}, then try again.`;
}

/**
 * The only way to change stored data. The action is reduced and written first, and the store
 * changes afterwards, so no screen can show as saved something that is not.
 */
export function commitAction(action: UnknownAction): SaveThunk {
  return (dispatch, _getState, { clock, repository, storage }) =>
    storage.runExclusive(async () => {
      try {
        const collections = await repository.updateCollections((previous) =>
          unlockAchievements(reduceCollections(previous, action), {
            action,
            previous,
            now: clock.getNow(),
          }),
        );
        dispatch(actionCommitted({ action, collections }));
        return true;
      } catch (error) {
        const message = describeSaveError(error);
        dispatch(noticeShown({ kind: 'saveFailure', message, actionType: action.type }));
        return false;
      }
    });
}
