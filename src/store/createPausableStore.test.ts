import { configureStore } from '@reduxjs/toolkit';

import { createPausableStore } from './createPausableStore';
import { dateChanged, todaySlice } from './slices/today';

function changeDateWhilePaused() {
  const store = createPausableStore(
    configureStore({ reducer: todaySlice.reducer, preloadedState: '2027-01-11' }),
  );
  store.setPaused(true);
  store.dispatch(dateChanged('2027-01-12'));
  return store;
}

describe('createPausableStore', () => {
  it('returns the earlier state while paused', () => {
    expect(changeDateWhilePaused().getState()).toBe('2027-01-11');
  });

  it('gives subscribers the latest state on resuming', () => {
    const store = changeDateWhilePaused();
    const receivedStates: string[] = [];
    store.subscribe(() => receivedStates.push(store.getState()));

    store.setPaused(false);

    expect(receivedStates).toEqual(['2027-01-12']);
  });
});
