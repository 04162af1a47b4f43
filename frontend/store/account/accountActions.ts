import { createAction } from '@reduxjs/toolkit';

/** The server has erased the backups, draws, scores, friends and devices of `customerId`. */
export const customerDataDeleted = createAction<{ customerId: string }>(
  'account/customerDataDeleted',
);
