import { addListener } from '@reduxjs/toolkit';
import { generatedApi } from '@/api/generated/endpoints';
import { insertInstallationId, readInstallationId } from '@/database/installationRepository';
import { generateUuid } from '@/services/uuid';
import { UNTRACKED } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';
import {
  selectIsSignedIn,
  selectSession,
  sessionUpdated,
  signedIn,
  signedOut,
  signInScreenClosed,
} from './sessionSlice';

/** Resolves to false if `tokenStore` fails, which leaves the user signed out. */
export function loadSession(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { database, tokenStore }) => {
    const isNewInstallation = (await database.runTransaction(readInstallationId)) === null;
    try {
      // The iOS keychain outlives a reinstall.
      if (isNewInstallation) await tokenStore.clearSession();
      else dispatch(sessionUpdated(await tokenStore.readSession()));
    } catch (error) {
      console.warn('loading the session from tokenStore failed', error);
      return false;
    }
    if (isNewInstallation) {
      await database.runTransaction((transaction) =>
        insertInstallationId(transaction, generateUuid()),
      );
    }
    return true;
  };
}

/** Rejects with an ApiError if the server refuses `credentials` or cannot be reached. */
export function signIn(credentials: { email: string; password: string }): AppThunk {
  return async (dispatch, _getState, { tokenStore }) => {
    const { customer, ...tokens } = await dispatch(
      generatedApi.endpoints.signIn.initiate({ body: credentials }, UNTRACKED),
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
