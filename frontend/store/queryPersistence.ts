import { baseApi } from '@/api/baseApi';
import { generatedApi } from '@/api/generated/endpoints';
import { PERSISTED_ENDPOINTS } from '@/api/persistedEndpoints';
import {
  deleteAccountQueries,
  PUBLIC_SCOPE,
  readCachedQueries,
  writeCachedQuery,
  type CachedQuery,
} from '@/database/cachedQueryRepository';
import { isAccountChange, selectCustomerId } from './account/sessionSlice';
import type { AppThunk, RootState, StartListening } from './types';

type QueryEntries = Parameters<typeof generatedApi.util.upsertQueryEntries>[0];

function selectAccountScope(state: RootState): string {
  const customerId = selectCustomerId(state);
  return customerId ? `customer:${customerId}` : 'guest';
}

/** Returns each loaded query of a persisted endpoint, with its cache key. */
function selectPersistedQueries(state: RootState): [string, CachedQuery][] {
  return Object.entries(state.api.queries).flatMap(([cacheKey, query]): [string, CachedQuery][] =>
    query?.endpointName && PERSISTED_ENDPOINTS[query.endpointName] && query.data !== undefined
      ? [
          [
            cacheKey,
            { endpointName: query.endpointName, arg: query.originalArgs, value: query.data },
          ],
        ]
      : [],
  );
}

function isPublicQuery(query: CachedQuery): boolean {
  return PERSISTED_ENDPOINTS[query.endpointName] === 'public';
}

/** Must run after the session has loaded, which decides whose entries to read. */
export function loadCachedQueries(): AppThunk {
  return async (dispatch, getState, { database }) => {
    const queries = await database.runTransaction((transaction) =>
      readCachedQueries(transaction, selectAccountScope(getState())),
    );
    const knownQueries = queries.filter((query) => PERSISTED_ENDPOINTS[query.endpointName]);
    dispatch(generatedApi.util.upsertQueryEntries(knownQueries as QueryEntries));
  };
}

function storeChangedQueries(previousState: RootState): AppThunk {
  return async (_dispatch, getState, { database }) => {
    const accountScope = selectAccountScope(getState());
    const changedQueries = selectPersistedQueries(getState()).filter(
      ([cacheKey, query]) => query.value !== previousState.api.queries[cacheKey]?.data,
    );
    if (changedQueries.length === 0) return;
    await database.runTransaction(async (transaction) => {
      for (const [cacheKey, query] of changedQueries) {
        await writeCachedQuery(
          transaction,
          cacheKey,
          isPublicQuery(query) ? PUBLIC_SCOPE : accountScope,
          query,
        );
      }
    });
  };
}

function clearAccountQueries(): AppThunk {
  return (dispatch, getState, { database }) => {
    const publicQueries = selectPersistedQueries(getState())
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
