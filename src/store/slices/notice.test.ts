import type { UnknownAction } from '@reduxjs/toolkit';

import { EMPTY_COLLECTIONS } from '@/types/collections';

import { sessionCompleted } from '../events';
import { type Notice, noticeSlice } from './notice';
import { draftEdited } from './sessionDrafts';
import { actionCommitted } from './stored';

const TIMER_EXPIRY = draftEdited({
  key: { cycleNumber: 1, sessionTemplateId: 'full-w01-d1' },
  patch: { countdown: null },
});

function reduceAfterFailure(actionType: string, action: UnknownAction) {
  const notice: Notice = { kind: 'saveFailure', message: 'Couldn’t save.', actionType };
  return noticeSlice.reducer(notice, actionCommitted({ action, collections: EMPTY_COLLECTIONS }));
}

describe('a saved draft', () => {
  it('leaves the notice of a failed completion', () => {
    expect(reduceAfterFailure(sessionCompleted.type, TIMER_EXPIRY)?.kind).toBe('saveFailure');
  });

  it('clears the notice of a failed draft', () => {
    expect(reduceAfterFailure(draftEdited.type, TIMER_EXPIRY)).toBeNull();
  });
});
