import { baseApi } from '@/api/baseApi';
import { generatedApi } from '@/api/generated/endpoints';
// A loaded entry gets only the tags that its endpoint has at that time.
import '@/api/shopApi';
import {
  deleteAccountQueries,
  PUBLIC_SCOPE,
  readCachedQueries,
  writeCachedQuery,
  type CachedQuery,
} from '@/database/cachedQueryRepository';
import { isAccountChange, selectCustomerId } from './account/sessionSlice';
import {
  isCompatibleQuery,
  isPublicQuery,
  isStorableQuery,
  limitPageCount,
} from './cachedQueryRules';
import type { AppThunk, RootState, StartListening } from './types';

type QueryEntries = Parameters<typeof generatedApi.util.upsertQueryEntries>[0];
type KeyedQuery = [cacheKey: string, query: CachedQuery];

function selectAccountScope(state: RootState): string {
  const customerId = selectCustomerId(state);
  return customerId ? `customer:${customerId}` : 'guest';
}

function selectStorableQueries(state: RootState): KeyedQuery[] {
  return Object.entries(state.api.queries).flatMap(([cacheKey, entry]): KeyedQuery[] => {
    if (!entry?.endpointName) return [];
    const query = { endpointName: entry.endpointName, arg: entry.originalArgs, value: entry.data };
    return isStorableQuery(query) ? [[cacheKey, query]] : [];
  });
}

/** Must run after the session has loaded, which decides whose entries to read. */
export function loadCachedQueries(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const queries = await database.runTransaction((transaction) =>
      readCachedQueries(transaction, selectAccountScope(getState())),
    );
    dispatch(
      generatedApi.util.upsertQueryEntries(queries.filter(isCompatibleQuery) as QueryEntries),
    );
  };
}

function storeChangedQueries(previousState: RootState): AppThunk {
  return async (_dispatch, getState, { database }) => {
    const accountScope = selectAccountScope(getState());
    const changedQueries = selectStorableQueries(getState()).filter(
      ([cacheKey, query]) => query.value !== previousState.api.queries[cacheKey]?.data,
    );
    if (changedQueries.length === 0) return;
    await database.runTransaction(async (transaction) => {
      for (const [cacheKey, query] of changedQueries) {
        const scope = isPublicQuery(query) ? PUBLIC_SCOPE : accountScope;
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

export function registerQueryPersistenceListeners(startListening: StartListening): void {
  startListening({
    matcher: isAccountChange,
    effect: (_action, { dispatch }) => dispatch(clearAccountQueries()),
  });
  startListening({
    // Entries that appear during start-up were just read from the database.
    predicate: (_action, state, previousState) =>
      state.lifecycle.startupStatus === 'ready' && state.api.queries !== previousState.api.queries,
    effect: (_action, { dispatch, getOriginalState }) =>
      dispatch(storeChangedQueries(getOriginalState())),
  });
}
