import { UnreadableDataError } from '@/storage/errors';
import { isPlanMissing, listItemsToReset } from '@/storage/recovery';

import { appLaunched } from '../events';
import { selectLoadStatus, selectReadFailures } from '../selectors/stored';
import { noticeShown } from '../slices/notice';
import { collectionsLoaded, loadFailed } from '../slices/stored';
import type { AppThunk } from '../types';
import { commitAction } from './commitAction';

interface LoadOptions {
  allowMissingPlan?: boolean;
}

/** Copies storage into the store, and writes nothing. */
export function loadCollections({ allowMissingPlan }: LoadOptions = {}): AppThunk<Promise<void>> {
  return (dispatch, _getState, { repository, storage }) =>
    storage.runExclusive(async () => {
      try {
        const collections = await repository.loadCollections();
        if (isPlanMissing(collections) && !allowMissingPlan) {
          dispatch(loadFailed([{ name: 'plan', reason: 'missing' }]));
        } else {
          dispatch(collectionsLoaded(collections));
        }
      } catch (error) {
        if (!(error instanceof UnreadableDataError)) throw error;
        dispatch(loadFailed(error.failures));
      }
    });
}

export function launchApp(options?: LoadOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadCollections(options));
    if (selectLoadStatus(getState()) === 'ready') await dispatch(commitAction(appLaunched()));
  };
}

export function resetUnreadableData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repository, storage }) => {
    const names = listItemsToReset(selectReadFailures(getState()));
    try {
      await storage.runExclusive(() => repository.removeItems(names));
    } catch {
      const message = 'Couldn’t reset. Restart your device, then try again.';
      dispatch(noticeShown({ kind: 'saveFailure', message }));
      return;
    }
    await dispatch(launchApp({ allowMissingPlan: true }));
  };
}
