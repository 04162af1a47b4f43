import { createSerialQueue } from '@/store/serialQueue';
import type { AppThunk, RootState } from '@/store/types';
import type { OwnerId } from '@/types/session';
import { selectCustomerId, selectOwnerId } from './sessionSlice';

const enqueueThunk = createSerialQueue();

/** A request carries the token of whoever is signed in when it is sent. */
export function assertOwnerIsCurrent(state: RootState, ownerId: OwnerId): void {
  if (selectOwnerId(state) !== ownerId) {
    throw new Error(`ownerId "${ownerId}" is no longer signed in`);
  }
}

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
