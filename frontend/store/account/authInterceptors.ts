import { isAxiosError, type AxiosError, type AxiosInstance } from 'axios';
import { convertToApiError } from '@/api/apiError';
import { zRefreshTokensResponse } from '@/api/generated/validators/zod.gen';
import type { AppThunk } from '@/store/types';
import type { Session } from '@/types/session';
import { selectSession, selectSessionId, sessionUpdated } from './sessionSlice';
import { signOut } from './sessionThunks';

const ANONYMOUS_PATH_PATTERN = /^\/(auth\/|events$)/;

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The session whose access token the request carries. */
    session?: Session | null;
    isRetry?: boolean;
  }
}

/** A 401 from a proxy or captive portal does not count. */
function isUnauthenticatedError(error: unknown): error is AxiosError {
  return isAxiosError(error) && convertToApiError(error).status === 401;
}

async function requestRotatedSession(
  httpClient: AxiosInstance,
  session: Session,
): Promise<Session> {
  const response = await httpClient.post('/auth/refresh', { refreshToken: session.refreshToken });
  return { ...session, ...zRefreshTokensResponse.parse(response.data) };
}

/** Only a 401 ends the session, and no outcome affects a newer sign-in. */
function refreshSession(session: Session): AppThunk {
  return async (dispatch, getState, { httpClient, tokenStore }) => {
    const isSessionCurrent = (): boolean => selectSessionId(getState()) === session.id;
    try {
      const rotatedSession = await requestRotatedSession(httpClient, session);
      if (!isSessionCurrent()) return;
      dispatch(sessionUpdated(rotatedSession));
      await tokenStore.writeSession(rotatedSession);
    } catch (error) {
      if (!isUnauthenticatedError(error)) throw error;
      if (isSessionCurrent()) await dispatch(signOut({ hasExpired: true }));
    }
  };
}

/** Adds the access token to requests, and answers a 401 with one shared refresh and one retry. */
export function installAuthInterceptors(): AppThunk<void> {
  return (dispatch, getState, { httpClient }) => {
    const refreshesBySession = new WeakMap<Session, Promise<void>>();

    function joinRefresh(session: Session): Promise<void> {
      const refresh =
        refreshesBySession.get(session) ??
        dispatch(refreshSession(session)).finally(() => refreshesBySession.delete(session));
      refreshesBySession.set(session, refresh);
      return refresh;
    }

    httpClient.interceptors.request.use((config) => {
      config.session = ANONYMOUS_PATH_PATTERN.test(config.url ?? '')
        ? null
        : selectSession(getState());
      config.headers.Authorization = config.session && `Bearer ${config.session.accessToken}`;
      return config;
    });

    httpClient.interceptors.response.use(undefined, async (error: unknown) => {
      if (!isUnauthenticatedError(error) || !error.config?.session) throw error;
      const { session, isRetry } = error.config;
      // If the store holds a different object, another request has already rotated the tokens.
      if (selectSession(getState()) === session) {
        await (isRetry ? dispatch(signOut({ hasExpired: true })) : joinRefresh(session));
      }
      if (isRetry || selectSessionId(getState()) !== session.id) throw error;
      return httpClient.request({ ...error.config, isRetry: true });
    });
  };
}
