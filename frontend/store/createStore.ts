import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { baseApi } from '@/api/baseApi';
import { createHttpClient } from '@/api/httpClient';
import { createDatabase } from '@/database/Database';
import type { Services } from '@/services/Services';
import { installAuthInterceptors } from './account/authInterceptors';
import { trackServerReachability } from './connectivity';
import { registerListeners } from './registerListeners';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, StoreDependencies } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const dependencies: StoreDependencies = {
    ...services,
    database: createDatabase(services.openSqlConnection),
    httpClient: createHttpClient(services.apiBaseUrl),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, StoreDependencies>({
    extra: dependencies,
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks would traverse the whole catalogue on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    // The default batches by animation frame, and a background task has none.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  registerListeners(listeners.startListening);
  trackServerReachability(dependencies.httpClient, store.dispatch);
  store.dispatch(installAuthInterceptors());
  return store;
}
