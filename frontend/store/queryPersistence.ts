import type { Action } from '@reduxjs/toolkit';
import { baseApi } from '@/api/baseApi';
import { generatedApi } from '@/api/generated/endpoints';
import {
  deleteAccountQueries,
  PUBLIC_SCOPE,
  readCachedQueries,
  writeCachedQuery,
  type KeyedQuery,
} from '@/database/cachedQueryRepository';
import { isAccountReset } from './account/accountActions';
import { selectOwnerId } from './account/sessionSlice';
import {
  isCompatibleQuery,
  isPublicQuery,
  isStorableQuery,
  limitPageCount,
} from './cachedQueryRules';
import { selectHasAppStarted, selectIsOffline } from './lifecycleSlice';
import type { AppThunk, RootState, StartListening } from './types';

type QueryEntries = Parameters<typeof generatedApi.util.upsertQueryEntries>[0];

function selectStorableQueries(state: RootState): KeyedQuery[] {
  return Object.entries(state.api.queries).flatMap(([cacheKey, entry]): KeyedQuery[] => {
    if (!entry?.endpointName) return [];
    const query = { endpointName: entry.endpointName, arg: entry.originalArgs, value: entry.data };
    return isStorableQuery(query) ? [[cacheKey, query]] : [];
  });
}

function selectQueryCount(state: RootState): number {
  return Object.keys(state.api.queries).length;
}

/** Loads the stored entries that memory lacks. The session must have loaded, to select their scope. */
export function loadCachedQueries(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const ownerId = selectOwnerId(getState());
    const storedQueries = await database.runTransaction((transaction) =>
      readCachedQueries(transaction, ownerId),
    );
    if (selectOwnerId(getState()) !== ownerId) return;
    const missingQueries = storedQueries
      .filter(([cacheKey]) => getState().api.queries[cacheKey]?.data === undefined)
      .map(([, query]) => query)
      .filter(isCompatibleQuery);
    dispatch(generatedApi.util.upsertQueryEntries(missingQueries as QueryEntries));
  };
}

function storeChangedQueries(previousState: RootState): AppThunk {
  return async (_dispatch, getState, { database }) => {
    const ownerId = selectOwnerId(getState());
    const changedQueries = selectStorableQueries(getState()).filter(
      ([cacheKey, query]) => query.value !== previousState.api.queries[cacheKey]?.data,
    );
    if (changedQueries.length === 0) return;
    await database.runTransaction(async (transaction) => {
      for (const [cacheKey, query] of changedQueries) {
        const scope = isPublicQuery(query) ? PUBLIC_SCOPE : ownerId;
        await writeCachedQuery(transaction, cacheKey, scope, limitPageCount(query));
      }
    });
  };
}

function clearAccountQueries(): AppThunk {
  return (dispatch, getState, { database }) => {
    const publicQueries = selectStorableQueries(getState())
      .map(([, query]) => query)
      .filter(isPublicQuery);
    dispatch(baseApi.util.resetApiState());
    dispatch(generatedApi.util.upsertQueryEntries(publicQueries as QueryEntries));
    return database.runTransaction(deleteAccountQueries);
  };
}

/** Invalidating a tag removes its unsubscribed entries, which cannot be fetched again offline. */
function needsStoredQueries(action: Action, state: RootState, previousState: RootState): boolean {
  if (!selectHasAppStarted(state) || !selectIsOffline(state)) return false;
  if (baseApi.util.resetApiState.match(action)) return false;
  const wasQueryRemoved = selectQueryCount(state) < selectQueryCount(previousState);
  return wasQueryRemoved || !selectIsOffline(previousState);
}

export function registerQueryPersistenceListeners(startListening: StartListening): void {
  startListening({
    matcher: isAccountReset,
    effect: (_action, { dispatch }) => dispatch(clearAccountQueries()),
  });
  startListening({
    predicate: needsStoredQueries,
    effect: (_action, { dispatch }) => dispatch(loadCachedQueries()),
  });
  startListening({
    // Entries that appear during start-up were just read from the database.
    predicate: (_action, state, previousState) =>
      selectHasAppStarted(state) && state.api.queries !== previousState.api.queries,
    effect: (_action, { dispatch, getOriginalState }) =>
      dispatch(storeChangedQueries(getOriginalState())),
  });
}
