import type { AppThunk } from '@/store/types';
import { selectCollectionItems } from './collectionSlice';
import { selectRecoveredDrafts } from './draftSlice';
import { photoDeleted, photosListed, photoStored, selectPhotoUris } from './photoSlice';

export function loadPhotos(): AppThunk {
  return async (dispatch, _getState, { photoStore }) => {
    dispatch(photosListed(await photoStore.listPhotos()));
  };
}

/** Copies a picked image into permanent storage and resolves to its photo id. */
export function importPhoto(sourceUri: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { photoStore }) => {
    const photo = await photoStore.importPhoto(sourceUri);
    dispatch(photoStored(photo));
    return photo.id;
  };
}

export function deleteUnusedPhotos(): AppThunk {
  return async (dispatch, getState, { photoStore }) => {
    const usedPhotoIds = new Set([
      ...selectCollectionItems(getState()).flatMap((item) => item.photoIds),
      ...selectRecoveredDrafts(getState()).flatMap((draft) => draft.values.photoIds),
    ]);
    for (const photoId of Object.keys(selectPhotoUris(getState()))) {
      if (usedPhotoIds.has(photoId)) continue;
      await photoStore.deletePhoto(photoId);
      dispatch(photoDeleted(photoId));
    }
  };
}
