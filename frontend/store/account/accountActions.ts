import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { isAccountChange } from './sessionSlice';

/** The server has erased the backups, draws, scores, friends and devices of `customerId`. */
export const customerDataDeleted = createAction<{ customerId: string }>(
  'account/customerDataDeleted',
);

/** Matches each action after which the account data in memory is no longer valid. */
export const isAccountReset = isAnyOf(isAccountChange, customerDataDeleted);
