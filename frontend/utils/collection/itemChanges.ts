import type { CollectionItem, ItemFields } from '@/types/collection';
import { getNextTimestamp } from '@/utils/timestamps';
import { recordItemChange } from './backupMerge';

export const EMPTY_ITEM_FIELDS: ItemFields = {
  crystalId: null,
  customName: '',
  photoIds: [],
  notes: '',
  acquiredOn: null,
  pricePaidMinor: null,
};

export function getItemFields(item: CollectionItem): ItemFields {
  const { crystalId, customName, photoIds, notes, acquiredOn, pricePaidMinor } = item;
  return { crystalId, customName, photoIds, notes, acquiredOn, pricePaidMinor };
}

/** Returns the version that follows `storedItem`, or the first version if there is none. */
export function createItemVersion(
  id: string,
  fields: ItemFields,
  storedItem: CollectionItem | undefined,
  now: Date,
): CollectionItem {
  const updatedAt = getNextTimestamp(storedItem?.updatedAt, now);
  const item = recordItemChange({
    ...fields,
    id,
    createdAt: storedItem?.createdAt ?? updatedAt,
    updatedAt,
    deletedAt: null,
    photoHistory: storedItem?.photoHistory ?? null,
  });
  return { ...item, backedUpAt: null };
}

/** A tombstone is kept for ever, so it holds none of the user's text. */
export function createItemTombstone(storedItem: CollectionItem, now: Date): CollectionItem {
  const updatedAt = getNextTimestamp(storedItem.updatedAt, now);
  const item = recordItemChange({
    ...storedItem,
    ...EMPTY_ITEM_FIELDS,
    updatedAt,
    deletedAt: updatedAt,
  });
  return { ...item, backedUpAt: null };
}

/**
 * Applies the changes from `initialFields` to `editedFields` on top of `storedFields`, which
 * differ from `initialFields` if a backup or restore changed the item during the edit.
 */
export function rebaseItemEdit(
  initialFields: ItemFields,
  editedFields: ItemFields,
  storedFields: ItemFields,
): ItemFields {
  const selectValue = <Name extends keyof ItemFields>(name: Name): ItemFields[Name] =>
    editedFields[name] === initialFields[name] ? storedFields[name] : editedFields[name];
  const isPhotoRemoved = (id: string): boolean =>
    initialFields.photoIds.includes(id) &&
    !(editedFields.photoIds.includes(id) && storedFields.photoIds.includes(id));
  const photoIds = [...new Set([...editedFields.photoIds, ...storedFields.photoIds])];

  return {
    crystalId: selectValue('crystalId'),
    customName: selectValue('customName'),
    photoIds: photoIds.filter((id) => !isPhotoRemoved(id)),
    notes: selectValue('notes'),
    acquiredOn: selectValue('acquiredOn'),
    pricePaidMinor: selectValue('pricePaidMinor'),
  };
}
