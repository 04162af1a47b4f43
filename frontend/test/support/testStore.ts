import { baseApi } from '@/api/baseApi';
import { createStore } from '@/store/createStore';
import { registerCleanup } from './cleanup';
import { stopStore } from './stopStore';

/**
 * Each RTK Query cache entry holds a timer that would keep Jest running. A listener can outlive its
 * test and add an entry from the database or the server, so both stop before the cache is reset.
 */
function disposeStore(store) {
  // Not awaited: the test may have stopped or broken the database already.
  stopStore(store).catch(() => undefined);
  store.dispatch((_dispatch, _getState, { httpClient }) =>
    httpClient.interceptors.request.use(() => new Promise(() => undefined)),
  );
  store.dispatch(baseApi.util.resetApiState());
}

export function createTestStore(services) {
  const store = createStore(services);
  registerCleanup(() => disposeStore(store));
  return store;
}
