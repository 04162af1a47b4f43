import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { Database } from '@/database/Database';
import type { Services } from '@/services/Services';
import type { rootReducer } from './rootReducer';

/** The third parameter of a thunk, and `extra` in a listener. */
export interface StoreDependencies extends Services {
  database: Database;
  httpClient: AxiosInstance;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;
