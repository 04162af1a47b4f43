import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '@/types/session';
import { getOwnerId } from '@/utils/ownerId';

interface SessionState {
  current: Session | null;
  /** True from the server's refusal of the session until the sign-in screen closes. */
  hasExpired: boolean;
}

const initialState: SessionState = { current: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** The stored session was read, or its tokens were rotated. */
    sessionUpdated(state, action: PayloadAction<Session | null>) {
      state.current = action.payload;
    },
    signedIn: (_state, action: PayloadAction<Session>) => ({
      current: action.payload,
      hasExpired: false,
    }),
    signedOut: (_state, action: PayloadAction<{ hasExpired: boolean }>) => ({
      current: null,
      ...action.payload,
    }),
    signInScreenClosed(state) {
      state.hasExpired = false;
    },
  },
  selectors: {
    selectSession: (state) => state.current,
    selectSessionId: (state) => state.current?.id ?? null,
    selectCustomerId: (state) => state.current?.customerId ?? null,
    selectOwnerId: (state) => getOwnerId(state.current?.customerId ?? null),
    selectIsSignedIn: (state) => state.current !== null,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { sessionUpdated, signedIn, signedOut, signInScreenClosed } = sessionSlice.actions;
export const {
  selectSession,
  selectSessionId,
  selectCustomerId,
  selectOwnerId,
  selectIsSignedIn,
  selectHasSessionExpired,
} = sessionSlice.selectors;

export const isAccountChange = isAnyOf(signedIn, signedOut);
