import isEqual from 'fast-deep-equal';
import { readCollectionItem, writeCollectionItem } from '@/database/collectionItemRepository';
import { deleteItemDraft } from '@/database/itemDraftRepository';
import { showErrorToast } from '@/services/toast';
import type { AppThunk } from '@/store/types';
import { trackUsageEvent } from '@/store/usageEvents';
import type { CollectionItem, ItemFields } from '@/types/collection';
import { createCollectionCsv } from '@/utils/collection/collectionCsv';
import { sortEntries } from '@/utils/collection/collectionSearch';
import {
  createItemTombstone,
  createItemVersion,
  getItemFields,
  rebaseItemEdit,
} from '@/utils/collection/itemChanges';
import { formatLocalDate } from '@/utils/localDate';
import { collectionItemsStored, selectCollectionEntries } from './collectionSlice';
import { draftClosed } from './draftSlice';

/** An edit that changes nothing keeps its `updatedAt`, so it cannot override another device's. */
function applyItemEdit(
  storedItem: CollectionItem,
  initialFields: ItemFields,
  editedFields: ItemFields,
): CollectionItem {
  const fields = rebaseItemEdit(initialFields, editedFields, storedItem);
  if (isEqual(fields, getItemFields(storedItem))) return storedItem;
  return createItemVersion(storedItem.id, fields, storedItem, new Date());
}

/** Creates or edits an item. Rejects, having changed nothing, if the write fails. */
export function saveCollectionItem(
  id: string,
  initialFields: ItemFields,
  editedFields: ItemFields,
): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const savedItem = await database.runTransaction(async (transaction) => {
      const storedItem = await readCollectionItem(transaction, id);
      const item =
        storedItem?.deletedAt === null
          ? applyItemEdit(storedItem, initialFields, editedFields)
          : createItemVersion(id, editedFields, storedItem, new Date());
      await writeCollectionItem(transaction, item);
      await deleteItemDraft(transaction, id);
      return item;
    });
    dispatch(collectionItemsStored([savedItem]));
    dispatch(draftClosed(id));
    dispatch(trackUsageEvent('collection_item_saved'));
  };
}

/** Replaces an item with its tombstone. Rejects, having changed nothing, if the write fails. */
export function deleteCollectionItem(id: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const savedTombstone = await database.runTransaction(async (transaction) => {
      const storedItem = await readCollectionItem(transaction, id);
      if (!storedItem) throw new Error(`collection item "${id}" does not exist`);
      const tombstone = createItemTombstone(storedItem, new Date());
      await writeCollectionItem(transaction, tombstone);
      await deleteItemDraft(transaction, id);
      return tombstone;
    });
    dispatch(collectionItemsStored([savedTombstone]));
    dispatch(draftClosed(id));
  };
}

export function shareCollectionCsv(): AppThunk {
  return async (_dispatch, getState, { fileSharer }) => {
    const fileName = `fernstone-collection-${formatLocalDate(new Date())}.csv`;
    const csvText = createCollectionCsv(sortEntries(selectCollectionEntries(getState()), 'name'));
    try {
      await fileSharer.shareCsvText(fileName, csvText);
    } catch {
      showErrorToast('We couldn’t share your collection. Please try again.');
    }
  };
}
