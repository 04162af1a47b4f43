import { createSelector, createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiError } from '@/api/apiError';
import type { Crystal } from '@/api/generated/endpoints';
import type { Catalogue } from '@/database/catalogueRepository';
import type { RootState } from '@/store/types';

interface CatalogueState extends Catalogue {
  /** False until the catalogue has been read from the cache or downloaded. */
  isLoaded: boolean;
  /** Why the latest refresh failed, or null if it did not. */
  refreshError: ApiError | null;
}

const initialState: CatalogueState = {
  crystals: [],
  etag: null,
  isLoaded: false,
  refreshError: null,
};

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    catalogueLoaded(state, action: PayloadAction<Catalogue>) {
      // Immer traverses every nested value of an array unless it is already frozen.
      state.crystals = freeze(action.payload.crystals);
      state.etag = action.payload.etag;
      state.isLoaded = true;
    },
    catalogueRefreshSucceeded(state) {
      state.refreshError = null;
    },
    catalogueRefreshFailed(state, action: PayloadAction<ApiError>) {
      state.refreshError = action.payload;
    },
  },
  selectors: {
    selectCrystals: (state) => state.crystals,
    selectCatalogueEtag: (state) => state.etag,
    selectIsCatalogueLoaded: (state) => state.isLoaded,
    selectCatalogueRefreshError: (state) => state.refreshError,
  },
});

export const { catalogueLoaded, catalogueRefreshSucceeded, catalogueRefreshFailed } =
  catalogueSlice.actions;
export const {
  selectCrystals,
  selectCatalogueEtag,
  selectIsCatalogueLoaded,
  selectCatalogueRefreshError,
} = catalogueSlice.selectors;

export const selectCrystalsById = createSelector(
  [selectCrystals],
  (crystals): ReadonlyMap<string, Crystal> =>
    new Map(crystals.map((crystal) => [crystal.id, crystal])),
);

/** Accepts a null `id`, because a product or collection item need not link to a crystal. */
export function selectCrystalById(state: RootState, id: string | null): Crystal | undefined {
  return id === null ? undefined : selectCrystalsById(state).get(id);
}
