import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredPhoto } from '@/services/photoStore';
import { selectCollectionItems } from './collectionSlice';

/** The URI of each photo that is on the device, by photo id. */
type PhotoUris = Partial<Record<string, string>>;

const initialState: PhotoUris = {};

export const photoSlice = createSlice({
  name: 'collectionPhotos',
  initialState,
  reducers: {
    photosListed: (_state, action: PayloadAction<StoredPhoto[]>) =>
      Object.fromEntries(action.payload.map(({ id, uri }) => [id, uri])),
    photoStored(state, action: PayloadAction<StoredPhoto>) {
      state[action.payload.id] = action.payload.uri;
    },
    photoDeleted(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  selectors: {
    selectPhotoUris: (state) => state,
    selectPhotoUri: (state, photoId: string) => state[photoId],
  },
});

export const { photosListed, photoStored, photoDeleted } = photoSlice.actions;
export const { selectPhotoUris, selectPhotoUri } = photoSlice.selectors;

/** Selects the photos that items list but the device lacks, as after an interrupted restore. */
export const selectUndownloadedPhotoIds = createSelector(
  [selectCollectionItems, selectPhotoUris],
  (items, photoUris): string[] => [
    ...new Set(items.flatMap((item) => item.photoIds.filter((id) => !photoUris[id]))),
  ],
);
