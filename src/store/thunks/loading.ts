import { UnreadableDataError } from '@/storage/errors';

import { appLaunched } from '../events';
import { selectLoadStatus, selectReadFailures } from '../selectors/stored';
import { noticeShown } from '../slices/notice';
import { collectionsLoaded, loadFailed } from '../slices/stored';
import type { AppThunk } from '../types';
import { commitAction } from './commitAction';

/** Copies storage into the store, and writes nothing. */
export function loadCollections(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { repository, storage }) =>
    storage.runExclusive(async () => {
      try {
        dispatch(collectionsLoaded(await repository.loadCollections()));
      } catch (error) {
        if (!(error instanceof UnreadableDataError)) throw error;
        dispatch(loadFailed(error.failures));
      }
    });
}

export function launchApp(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadCollections());
    if (selectLoadStatus(getState()) === 'ready') await dispatch(commitAction(appLaunched()));
  };
}

export function resetUnreadableData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository, storage }) => {
    const names = selectReadFailures(getState()).map(({ name }) => name);
    try {
      await storage.runExclusive(() => repository.resetItems(names));
    } catch {
      const message = 'Couldn’t reset. Restart your device, then try again.';
      dispatch(noticeShown({ kind: 'saveFailure', message }));
      return;
    }
    await dispatch(launchApp());
  };
}
