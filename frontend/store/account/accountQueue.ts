import { createSerialQueue } from '@/store/serialQueue';
import type { AppThunk } from '@/store/types';
import { selectCustomerId } from './sessionSlice';

const enqueueThunk = createSerialQueue();

/**
 * Runs `createTask(customerId)` after every earlier account task, so that no upload overtakes a
 * deletion. It is skipped for a guest. The task must check that `customerId` is still signed in.
 */
export function enqueueAccountTask(createTask: (customerId: string) => AppThunk): AppThunk {
  return async (dispatch, getState) => {
    const customerId = selectCustomerId(getState());
    if (customerId === null) return;
    await dispatch(enqueueThunk(createTask(customerId)));
  };
}
