import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/api/apiError';
import type { Crystal } from '@/api/generated/endpoints';
import type { Catalogue } from '@/database/catalogueRepository';
import type { RootState } from '@/store/types';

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

export const selectCrystalsById = createSelector(
  [selectCrystals],
  (crystals): ReadonlyMap<string, Crystal> =>
    new Map(crystals.map((crystal) => [crystal.id, crystal])),
);

/** Accepts a null `id`, because a product or collection item need not link to a crystal. */
export function selectCrystalById(state: RootState, id: string | null): Crystal | undefined {
  return id === null ? undefined : selectCrystalsById(state).get(id);
}
