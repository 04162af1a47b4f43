import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { BADGE_DEFINITIONS } from '@/constants/badges';
import type { Badge, EarnedBadge } from '@/types/badge';
import { measureBadge } from '@/utils/badges';
import { selectGameActivity } from './activitySelectors';

const adapter = createEntityAdapter<EarnedBadge>();

/** Mirrors the earned_badges table. A badge stays earned if its activity is later deleted. */
export const badgeSlice = createSlice({
  name: 'earnedBadges',
  initialState: adapter.getInitialState(),
  reducers: {
    badgesEarned: adapter.addMany,
    badgesSeen(state, { payload: badgeIds }: PayloadAction<string[]>) {
      adapter.updateMany(
        state,
        badgeIds.map((id) => ({ id, changes: { isSeen: true } })),
      );
    },
  },
  selectors: { selectEarnedBadgesById: (state) => state.entities },
});

export const { badgesEarned, badgesSeen } = badgeSlice.actions;
export const { selectEarnedBadgesById } = badgeSlice.selectors;

export const selectBadges = createSelector(
  [selectEarnedBadgesById, selectGameActivity],
  (earnedBadgesById, activity): Badge[] =>
    BADGE_DEFINITIONS.map((definition) => {
      const earnedBadge = earnedBadgesById[definition.id];
      return earnedBadge
        ? { ...definition, progressCount: definition.targetCount, earnedOn: earnedBadge.earnedOn }
        : measureBadge(definition, activity);
    }),
);

/** The earned badges whose celebration has not been shown. */
export const selectUnseenBadges = createSelector(
  [selectBadges, selectEarnedBadgesById],
  (badges, earnedBadgesById): Badge[] =>
    badges.filter(({ id }) => earnedBadgesById[id]?.isSeen === false),
);
