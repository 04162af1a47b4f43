import { createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';
import { selectCrystalsById } from '@/store/guide/catalogueSlice';
import type { RootState } from '@/store/types';
import type { CollectionItem } from '@/types/collection';
import { createCollectionEntry, type CollectionEntry } from '@/utils/collection/collectionEntries';

const adapter = createEntityAdapter<CollectionItem>();

/** Mirrors the collection_items table, tombstones included. */
export const collectionSlice = createSlice({
  name: 'collection',
  initialState: adapter.getInitialState(),
  reducers: { collectionItemsStored: adapter.setMany },
});

export const { collectionItemsStored } = collectionSlice.actions;

export const { selectAll: selectCollectionItemsWithTombstones } = adapter.getSelectors(
  (state: RootState) => state.collection,
);

export const selectCollectionItems = createSelector(
  [selectCollectionItemsWithTombstones],
  (items): CollectionItem[] => items.filter((item) => item.deletedAt === null),
);

export const selectOwnedCrystalIds = createSelector(
  [selectCollectionItems],
  (items): ReadonlySet<string> => new Set(items.flatMap((item) => item.crystalId ?? [])),
);

export const selectCollectionEntries = createSelector(
  [selectCollectionItems, selectCrystalsById],
  (items, crystalsById): CollectionEntry[] =>
    items.map((item) => createCollectionEntry(item, crystalsById)),
);

export function selectCollectionEntry(
  state: RootState,
  itemId: string,
): CollectionEntry | undefined {
  return selectCollectionEntries(state).find((entry) => entry.item.id === itemId);
}
