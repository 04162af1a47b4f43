import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from '@/api/baseApi';
import { sessionSlice } from './account/sessionSlice';
import { backupSlice } from './collection/backupSlice';
import { collectionSlice } from './collection/collectionSlice';
import { draftSlice } from './collection/draftSlice';
import { photoSlice } from './collection/photoSlice';
import { wishlistSlice } from './collection/wishlistSlice';
import { activitySlice } from './games/activitySlice';
import { badgeSlice } from './games/badgeSlice';
import { journalSlice } from './games/journalSlice';
import { catalogueSlice } from './guide/catalogueSlice';
import { lifecycleSlice } from './lifecycleSlice';
import { permissionSlice } from './notifications/permissionSlice';
import { submissionSlice } from './quiz/submissionSlice';
import { settingsSlice } from './settingsSlice';
import { basketEditsSlice } from './shop/basketEditsSlice';

export const rootReducer = combineSlices(
  baseApi,
  lifecycleSlice,
  settingsSlice,
  sessionSlice,
  catalogueSlice,
  collectionSlice,
  wishlistSlice,
  photoSlice,
  draftSlice,
  backupSlice,
  basketEditsSlice,
  permissionSlice,
  activitySlice,
  journalSlice,
  badgeSlice,
  submissionSlice,
);
