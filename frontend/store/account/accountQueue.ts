import { Mutex } from 'async-mutex';
import type { AppThunk, StoreDependencies } from '@/store/types';
import { selectCustomerId } from './sessionSlice';

const mutexesByStore = new WeakMap<StoreDependencies, Mutex>();

/**
 * Runs `createTask(customerId)` after every earlier account task, so that no upload overtakes a
 * deletion. It is skipped for a guest. The task must check that `customerId` is still signed in.
 */
export function enqueueAccountTask(createTask: (customerId: string) => AppThunk): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const customerId = selectCustomerId(getState());
    if (customerId === null) return;
    const mutex = mutexesByStore.get(dependencies) ?? new Mutex();
    mutexesByStore.set(dependencies, mutex);
    await mutex.runExclusive(() => dispatch(createTask(customerId)));
  };
}
