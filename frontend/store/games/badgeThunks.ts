import {
  insertEarnedBadge,
  markBadgeSeen,
  readEarnedBadges,
} from '@/database/earnedBadgeRepository';
import type { AppThunk } from '@/store/types';
import { isBadgeEarned } from '@/utils/badges';
import { saveProgress } from './activityThunks';
import { badgesEarned, badgesSeen, selectBadges, selectEarnedBadgesById } from './badgeSlice';

export function loadEarnedBadges(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(badgesEarned(await database.runTransaction(readEarnedBadges)));
  };
}

/** Stores each badge whose target is met for the first time. */
export function awardBadges(): AppThunk {
  return async (dispatch, getState) => {
    const earnedBadgesById = selectEarnedBadgesById(getState());
    const newBadges = selectBadges(getState())
      .filter(isBadgeEarned)
      .filter(({ id }) => !(id in earnedBadgesById))
      .map(({ id, earnedOn }) => ({ id, earnedOn, isSeen: false }));
    if (newBadges.length === 0) return;
    dispatch(badgesEarned(newBadges));
    await dispatch(
      saveProgress(async (transaction) => {
        for (const badge of newBadges) await insertEarnedBadge(transaction, badge);
      }),
    );
  };
}

export function markBadgesSeen(badgeIds: string[]): AppThunk {
  return async (dispatch) => {
    dispatch(badgesSeen(badgeIds));
    await dispatch(
      saveProgress(async (transaction) => {
        for (const badgeId of badgeIds) await markBadgeSeen(transaction, badgeId);
      }),
    );
  };
}
