import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/device/services';
import type { Repository } from '@/storage/Repository';

import type { rootReducer } from './rootReducer';

export interface Dependencies extends Services {
  repository: Repository;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;

/** A thunk that resolves to whether its change was saved. A failure also shows a notice. */
export type SaveThunk = AppThunk<Promise<boolean>>;

/** A thunk that starts a long-running effect and returns the function that stops it. */
export type EffectThunk = AppThunk<() => void>;
