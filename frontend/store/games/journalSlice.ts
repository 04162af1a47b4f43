import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/api/apiError';
import { generatedApi, type DailyQuestion } from '@/api/generated/endpoints';
import { isAccountReset } from '@/store/account/accountActions';
import type { RootState } from '@/store/types';
import type { Journal, JournalDraw } from '@/types/journal';
import { getCurrentStreak, type Streak } from '@/utils/streak';

interface JournalState extends Journal {
  isSyncing: boolean;
  /** Why the latest sync failed or left a draw unsent. Null if it did neither. */
  syncError: ApiError | null;
  /** When the server will award a prize that is earned but deferred. Null if there is none. */
  prizeDeferredUntil: string | null;
}

const initialState: JournalState = {
  draws: [],
  importableDrawCount: 0,
  isSyncing: false,
  syncError: null,
  prizeDeferredUntil: null,
};

/** Holds the journal of whoever is using the app now, and no other. */
export const journalSlice = createSlice({
  name: 'journal',
  initialState,
  reducers: {
    journalLoaded: (state, action: PayloadAction<Journal>) => ({ ...state, ...action.payload }),
    journalSyncStarted(state) {
      state.isSyncing = true;
    },
    journalSyncSettled(state, action: PayloadAction<ApiError | null>) {
      state.isSyncing = false;
      state.syncError = action.payload;
    },
    prizeDeferralReceived(state, action: PayloadAction<string | null>) {
      state.prizeDeferredUntil = action.payload;
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAccountReset, () => initialState),
  selectors: {
    selectDraws: (state) => state.draws,
    selectImportableDrawCount: (state) => state.importableDrawCount,
    selectIsJournalSyncing: (state) => state.isSyncing,
    selectJournalSyncError: (state) => state.syncError,
    selectPrizeDeferredUntil: (state) => state.prizeDeferredUntil,
  },
});

export const { journalLoaded, journalSyncStarted, journalSyncSettled, prizeDeferralReceived } =
  journalSlice.actions;
export const {
  selectDraws,
  selectImportableDrawCount,
  selectIsJournalSyncing,
  selectJournalSyncError,
  selectPrizeDeferredUntil,
} = journalSlice.selectors;

export function selectDrawByDate(state: RootState, date: string | null): JournalDraw | undefined {
  return selectDraws(state).find((draw) => draw.date === date);
}

export const selectStreak = createSelector(
  [selectDraws, (_state: RootState, today: string) => today],
  (draws, today): Streak =>
    getCurrentStreak(
      draws.map(({ date }) => date),
      today,
    ),
);

/** Empty until the questions have been downloaded. */
export const selectDailyQuestions = createSelector(
  [generatedApi.endpoints.listDailyQuestions.select()],
  ({ data }): DailyQuestion[] => data?.items ?? [],
);
