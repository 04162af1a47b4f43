import { Mutex } from 'async-mutex';
import type { AppThunk, StoreDependencies } from './types';

type EnqueueThunk = <Result>(thunk: AppThunk<Promise<Result>>) => AppThunk<Promise<Result>>;

/** Returns a function whose thunks run one at a time in each store, in the order dispatched. */
export function createSerialQueue(): EnqueueThunk {
  const mutexesByStore = new WeakMap<StoreDependencies, Mutex>();

  return (thunk) => (dispatch, _getState, dependencies) => {
    const mutex = mutexesByStore.get(dependencies) ?? new Mutex();
    mutexesByStore.set(dependencies, mutex);
    return mutex.runExclusive(() => dispatch(thunk));
  };
}
