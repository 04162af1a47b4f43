import { convertToApiError } from '@/api/apiError';
import { showErrorToast } from '@/services/toast';
import { selectSessionId } from '@/store/account/sessionSlice';
import { createSerialQueue } from '@/store/serialQueue';
import type { AppThunk } from '@/store/types';

const enqueueThunk = createSerialQueue();

/**
 * Runs `task` after every earlier basket task, so that the server receives requests in the order
 * of the user's taps. Resolves to null if the session has ended, or if `task` fails, which shows
 * the error's message.
 */
export function enqueueBasketTask<Result>(
  task: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result | null>> {
  return (dispatch, getState) => {
    const sessionId = selectSessionId(getState());
    const isSessionCurrent = (): boolean => selectSessionId(getState()) === sessionId;

    async function runTask(): Promise<Result | null> {
      try {
        return isSessionCurrent() ? await dispatch(task) : null;
      } catch (error) {
        if (isSessionCurrent()) showErrorToast(convertToApiError(error).message);
        return null;
      }
    }

    return dispatch(enqueueThunk(runTask));
  };
}
