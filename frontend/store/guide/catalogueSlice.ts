import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/api/apiError';
import type { Catalogue } from '@/database/catalogueRepository';

interface CatalogueState extends Catalogue {
  refreshError: ApiError | null;
}

const initialState: CatalogueState = { crystals: [], etag: null, refreshError: null };

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    catalogueLoaded: (_state, action: PayloadAction<Catalogue>) => ({
      ...action.payload,
      refreshError: null,
    }),
    catalogueRefreshFailed(state, action: PayloadAction<ApiError>) {
      state.refreshError = action.payload;
    },
  },
  selectors: { selectCrystals: (state) => state.crystals },
});

export const { catalogueLoaded, catalogueRefreshFailed } = catalogueSlice.actions;
export const { selectCrystals } = catalogueSlice.selectors;
