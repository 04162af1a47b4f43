import { baseApi } from '@/api/baseApi';
import { createStore } from '@/store/createStore';
import { registerCleanup } from './cleanup';

export function createTestStore(services) {
  const store = createStore(services);
  // Clears RTK Query's cache timers, which would keep Jest running.
  registerCleanup(() => store.dispatch(baseApi.util.resetApiState()));
  return store;
}
