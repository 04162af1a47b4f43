import { isAnyOf } from '@reduxjs/toolkit';
import { customerDataDeleted } from '@/store/account/accountActions';
import { signedIn } from '@/store/account/sessionSlice';
import { isSyncTrigger } from '@/store/lifecycleSlice';
import type { StartListening } from '@/store/types';
import { deleteSubmissions } from './storageThunks';
import { sendSubmissions } from './submissionThunks';

export function registerQuizListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(isSyncTrigger, signedIn),
    effect: (_action, { dispatch }) => dispatch(sendSubmissions()),
  });
  startListening({
    actionCreator: customerDataDeleted,
    effect: ({ payload }, { dispatch }) =>
      dispatch(deleteSubmissions(({ customerId }) => customerId === payload.customerId)),
  });
}
