import { Agent } from 'node:http';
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

/**
 * Loading a route can block the event loop for many seconds. That would time out a request in
 * flight, or send the next one on a connection that the server has closed.
 */
function configureHttpClient(store) {
  store.dispatch((_dispatch, _getState, { httpClient }) => {
    httpClient.defaults.timeout = 0;
    httpClient.defaults.httpAgent = new Agent({ keepAlive: false });
  });
}

export function createTestStore(services) {
  const store = createStore(services);
  configureHttpClient(store);
  registerCleanup(() => disposeStore(store));
  return store;
}
