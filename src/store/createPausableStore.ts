import type { Store } from '@reduxjs/toolkit';

export interface PausableStore<State> extends Store<State> {
  setPaused(isPaused: boolean): void;
}

/** A view of `store` that keeps returning the same state while it is paused. */
export function createPausableStore<State>(store: Store<State>): PausableStore<State> {
  const listeners = new Set<() => void>();
  let pausedState: State | null = null;

  return {
    ...store,
    getState: () => pausedState ?? store.getState(),
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused(isPaused) {
      pausedState = isPaused ? store.getState() : null;
      listeners.forEach((listener) => listener());
    },
  };
}
