import { isCancel, type AxiosInstance } from 'axios';
import { convertToApiError, UNREACHABLE_ERROR } from '@/api/apiError';
import { generatedApi } from '@/api/generated/endpoints';
import { connectionRestored, connectivityChanged } from './lifecycleSlice';
import { FETCH_ONCE } from './requestOptions';
import type { AppDispatch, AppThunk } from './types';

/** Derives the offline state from the outcome of every request. */
export function trackServerReachability(httpClient: AxiosInstance, dispatch: AppDispatch): void {
  httpClient.interceptors.response.use(
    (response) => {
      dispatch(connectivityChanged({ isOffline: false }));
      return response;
    },
    (error: unknown) => {
      if (!isCancel(error)) {
        dispatch(
          connectivityChanged({ isOffline: convertToApiError(error) === UNREACHABLE_ERROR }),
        );
      }
      throw error;
    },
  );
}

/** Dispatches `connectionRestored` if the server answers its health check. */
export function probeServer(): AppThunk {
  return async (dispatch) => {
    const { isSuccess } = await dispatch(
      generatedApi.endpoints.getHealth.initiate(undefined, FETCH_ONCE),
    );
    if (isSuccess) dispatch(connectionRestored());
  };
}
