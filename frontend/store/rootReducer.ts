import * as collection from './registration/collection';
import * as shop from './registration/shop';
import * as account from './registration/account';
import * as live from './registration/live';
import * as games from './registration/games';
import * as social from './registration/social';
import { combineSlices } from '@reduxjs/toolkit';
import { baseApi } from '@/api/baseApi';
import { sessionSlice } from './account/sessionSlice';
import { catalogueSlice } from './guide/catalogueSlice';
import { lifecycleSlice } from './lifecycleSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(
  baseApi,
  lifecycleSlice,
  settingsSlice,
  sessionSlice,
  catalogueSlice,
  ...collection.slices,
  ...shop.slices,
  ...account.slices,
  ...live.slices,
  ...games.slices,
  ...social.slices,
);
