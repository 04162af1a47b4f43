import { createSelector } from '@reduxjs/toolkit';
import { generatedApi, type Challenge } from '@/api/generated/endpoints';
import { selectCollectionItems } from '@/store/collection/collectionSlice';
import { selectWishlistItems } from '@/store/collection/wishlistSlice';
import { selectCrystalsById } from '@/store/guide/catalogueSlice';
import type { GameActivity } from '@/types/gameActivity';
import { selectRecordedActivity } from './activitySlice';
import { selectDraws } from './journalSlice';

export const selectGameActivity = createSelector(
  [
    selectRecordedActivity,
    selectCrystalsById,
    selectDraws,
    selectCollectionItems,
    selectWishlistItems,
  ],
  (recordedActivity, crystalsById, draws, collectionItems, wishlistItems): GameActivity => ({
    ...recordedActivity,
    crystalsById,
    draws,
    collectionItems,
    wishlistItems,
  }),
);

/** The latest challenge that was downloaded. Its week may have closed. */
export const selectCachedChallenge = createSelector(
  [generatedApi.endpoints.getCurrentChallenge.select()],
  ({ data }): Challenge | undefined => data,
);
