import type { WishlistItem } from '@/types/collection';
import type { Transaction } from './Database';

type WishlistRow = Omit<WishlistItem, 'notifyOnStock'> & { notifyOnStock: number };

const SELECT_WISHLIST_ITEMS = `
  SELECT id, crystal_id AS crystalId, notify_on_stock AS notifyOnStock, created_at AS createdAt,
    updated_at AS updatedAt, deleted_at AS deletedAt, backed_up_at AS backedUpAt
  FROM wishlist_items`;

function parseWishlistRow(row: WishlistRow): WishlistItem {
  return { ...row, notifyOnStock: row.notifyOnStock === 1 };
}

/** Includes tombstones. */
export async function readWishlistItems(transaction: Transaction): Promise<WishlistItem[]> {
  const rows = await transaction.getAllAsync<WishlistRow>(SELECT_WISHLIST_ITEMS, []);
  return rows.map(parseWishlistRow);
}

export async function readWishlistItem(
  transaction: Transaction,
  crystalId: string,
): Promise<WishlistItem | undefined> {
  const [row] = await transaction.getAllAsync<WishlistRow>(
    `${SELECT_WISHLIST_ITEMS} WHERE crystal_id = ?`,
    [crystalId],
  );
  return row && parseWishlistRow(row);
}

export async function writeWishlistItem(
  transaction: Transaction,
  item: WishlistItem,
): Promise<void> {
  await transaction.runAsync(
    `REPLACE INTO wishlist_items (
       id, crystal_id, notify_on_stock, created_at, updated_at, deleted_at, backed_up_at
     ) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      item.id,
      item.crystalId,
      Number(item.notifyOnStock),
      item.createdAt,
      item.updatedAt,
      item.deletedAt,
      item.backedUpAt,
    ],
  );
}
