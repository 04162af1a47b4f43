import { deleteItemDraft, readItemDrafts, writeItemDraft } from '@/database/itemDraftRepository';
import type { AppThunk } from '@/store/types';
import type { ItemDraft } from '@/types/collection';
import { draftClosed, draftsRecovered } from './draftSlice';
import { importPhoto } from './photoThunks';

/** Best effort: if storage is failing, saving the item reports it. */
export function saveDraft(draft: ItemDraft): AppThunk {
  return (_dispatch, _getState, { database }) =>
    database
      .runTransaction((transaction) => writeItemDraft(transaction, draft))
      .catch(() => undefined);
}

/** Best effort: a draft that cannot be deleted is offered again after the next launch. */
export function discardDraft(itemId: string): AppThunk {
  return (dispatch, _getState, { database }) => {
    dispatch(draftClosed(itemId));
    return database
      .runTransaction((transaction) => deleteItemDraft(transaction, itemId))
      .catch(() => undefined);
  };
}

/** Adds to `draft` the photos from a picker during which Android destroyed the app. */
function recoverPendingPhotos(draft: ItemDraft): AppThunk<Promise<ItemDraft>> {
  return async (dispatch, _getState, { photoPicker }) => {
    const photoIds = new Set(draft.values.photoIds);
    try {
      for (const uri of await photoPicker.getPendingPhotoUris()) {
        photoIds.add(await dispatch(importPhoto(uri)));
      }
    } catch (error) {
      console.warn(`recovering pending photos failed for item "${draft.itemId}"`, error);
    }
    const recoveredDraft = { ...draft, values: { ...draft.values, photoIds: [...photoIds] } };
    await dispatch(saveDraft({ ...recoveredDraft, isPickerOpen: false }));
    return recoveredDraft;
  };
}

export function recoverDrafts(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const drafts = [];
    for (const draft of await database.runTransaction(readItemDrafts)) {
      drafts.push(draft.isPickerOpen ? await dispatch(recoverPendingPhotos(draft)) : draft);
    }
    dispatch(draftsRecovered(drafts));
  };
}
