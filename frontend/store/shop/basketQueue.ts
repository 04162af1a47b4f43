import { Mutex } from 'async-mutex';
import { convertToApiError } from '@/api/apiError';
import { showErrorToast } from '@/services/toast';
import { selectSession } from '@/store/account/sessionSlice';
import type { AppThunk, StoreDependencies } from '@/store/types';

const mutexesByStore = new WeakMap<StoreDependencies, Mutex>();

/**
 * Runs `task` after every earlier basket task, so that the server receives requests in the order
 * of the user's taps. Resolves to null if the session has ended, or if `task` fails, which shows
 * the error's message.
 */
export function enqueueBasketTask<Result>(
  task: AppThunk<Promise<Result>>,
): AppThunk<Promise<Result | null>> {
  return (dispatch, getState, dependencies) => {
    const sessionId = selectSession(getState())?.id;
    const isSessionCurrent = (): boolean => selectSession(getState())?.id === sessionId;
    const mutex = mutexesByStore.get(dependencies) ?? new Mutex();
    mutexesByStore.set(dependencies, mutex);

    return mutex.runExclusive(async () => {
      try {
        return isSessionCurrent() ? await dispatch(task) : null;
      } catch (error) {
        if (isSessionCurrent()) showErrorToast(convertToApiError(error).message);
        return null;
      }
    });
  };
}
