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
);
