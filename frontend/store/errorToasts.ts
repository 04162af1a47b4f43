import { isRejectedWithValue } from '@reduxjs/toolkit';
import { convertToApiError } from '@/api/apiError';
import { showErrorToast } from '@/services/toast';
import type { StartListening } from './types';

function isTrackedMutationFailure(action: unknown): action is { type: string; payload: unknown } {
  if (!isRejectedWithValue(action)) return false;
  const { type, track } = action.meta.arg as { type?: string; track?: boolean };
  return type === 'mutation' && track === true;
}

/** Shows the message of each failed mutation, unless it was initiated with `UNTRACKED`. */
export function registerErrorToastListener(startListening: StartListening): void {
  startListening({
    matcher: isTrackedMutationFailure,
    effect: ({ payload }) => showErrorToast(convertToApiError(payload).message),
  });
}
