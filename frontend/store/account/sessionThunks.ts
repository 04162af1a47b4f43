import { addListener } from '@reduxjs/toolkit';
import { generatedApi } from '@/api/generated/endpoints';
import { insertInstallationId, readInstallationId } from '@/database/installationRepository';
import { generateUuid } from '@/services/uuid';
import type { AppThunk } from '@/store/types';
import {
  selectIsSignedIn,
  selectSession,
  sessionUpdated,
  signedIn,
  signedOut,
  signInScreenClosed,
} from './sessionSlice';

export function loadSession(): AppThunk {
  return async (dispatch, _getState, { database, tokenStore }) => {
    if (!(await database.runTransaction(readInstallationId))) {
      // The iOS keychain outlives a reinstall.
      await tokenStore.clearSession();
      await database.runTransaction((transaction) =>
        insertInstallationId(transaction, generateUuid()),
      );
    }
    dispatch(sessionUpdated(await tokenStore.readSession()));
  };
}

/** Rejects with an ApiError if the server refuses `credentials` or cannot be reached. */
export function signIn(credentials: { email: string; password: string }): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    const { customer, ...tokens } = await dispatch(
      generatedApi.endpoints.signIn.initiate({ body: credentials }, { track: false }),
    ).unwrap();
    const session = { id: generateUuid(), customerId: customer.id, ...tokens };
    await tokenStore.writeSession(session);
    dispatch(signedIn(session));
  };
}

/** Signs out locally at once. Revoking the tokens on the server is best effort. */
export function signOut({ hasExpired = false } = {}): AppThunk {
  return async (dispatch, getState, { httpClient, tokenStore }) => {
    const session = selectSession(getState());
    if (!session) return;
    dispatch(signedOut({ hasExpired }));
    httpClient.post('/auth/logout', { refreshToken: session.refreshToken }).catch(() => undefined);
    await tokenStore.clearSession();
  };
}

/** Resolves when the sign-in screen closes, to whether the user signed in. */
export function waitForSignIn(): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      dispatch(
        addListener({
          actionCreator: signInScreenClosed,
          effect: (_action, { unsubscribe }) => {
            unsubscribe();
            resolve(selectIsSignedIn(getState()));
          },
        }),
      );
    });
}
