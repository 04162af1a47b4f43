import type { CollectionItem } from '@/types/collection';
import type { Transaction } from './Database';

type ItemRow = Omit<CollectionItem, 'photoIds' | 'photoHistory'> & {
  photoIdsJson: string;
  photoHistoryJson: string;
};

const SELECT_ITEMS = `
  SELECT id, crystal_id AS crystalId, custom_name AS customName, photo_ids_json AS photoIdsJson,
    photo_history_json AS photoHistoryJson, notes, acquired_on AS acquiredOn,
    price_paid_minor AS pricePaidMinor, created_at AS createdAt, updated_at AS updatedAt,
    deleted_at AS deletedAt, backed_up_at AS backedUpAt
  FROM collection_items`;

function parseItemRow({ photoIdsJson, photoHistoryJson, ...columns }: ItemRow): CollectionItem {
  return {
    ...columns,
    photoIds: JSON.parse(photoIdsJson),
    photoHistory: JSON.parse(photoHistoryJson),
  };
}

/** Includes tombstones. */
export async function readCollectionItems(transaction: Transaction): Promise<CollectionItem[]> {
  const rows = await transaction.getAllAsync<ItemRow>(SELECT_ITEMS, []);
  return rows.map(parseItemRow);
}

export async function readCollectionItem(
  transaction: Transaction,
  id: string,
): Promise<CollectionItem | undefined> {
  const [row] = await transaction.getAllAsync<ItemRow>(`${SELECT_ITEMS} WHERE id = ?`, [id]);
  return row && parseItemRow(row);
}

export async function writeCollectionItem(
  transaction: Transaction,
  item: CollectionItem,
): Promise<void> {
  await transaction.runAsync(
    `REPLACE INTO collection_items (
       id, crystal_id, custom_name, photo_ids_json, photo_history_json, notes, acquired_on,
       price_paid_minor, created_at, updated_at, deleted_at, backed_up_at
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      item.id,
      item.crystalId,
      item.customName,
      JSON.stringify(item.photoIds),
      JSON.stringify(item.photoHistory),
      item.notes,
      item.acquiredOn,
      item.pricePaidMinor,
      item.createdAt,
      item.updatedAt,
      item.deletedAt,
      item.backedUpAt,
    ],
  );
}
