import { createTestServices } from '@test/support/createTestServices';

import { dismissWarning, showWarning } from './warnings';
import { createAppStore } from '../createAppStore';
import { noticeShown } from '../slices/notice';

describe('warnings', () => {
  it.each([showWarning, dismissWarning])('%p leaves a save failure on screen', (createThunk) => {
    const store = createAppStore(createTestServices());
    store.dispatch(noticeShown({ kind: 'saveFailure', message: 'Couldn’t save.' }));

    store.dispatch(createThunk('Sync is off.'));

    expect(store.getState().notice?.message).toBe('Couldn’t save.');
  });
});
