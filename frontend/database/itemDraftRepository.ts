import type { ItemDraft } from '@/types/collection';
import type { Transaction } from './Database';

/** Returns the most recently written draft first. */
export async function readItemDrafts(transaction: Transaction): Promise<ItemDraft[]> {
  const rows = await transaction.getAllAsync<{ draftJson: string }>(
    'SELECT draft_json AS draftJson FROM collection_item_drafts ORDER BY rowid DESC',
    [],
  );
  return rows.map((row) => JSON.parse(row.draftJson));
}

export async function writeItemDraft(transaction: Transaction, draft: ItemDraft): Promise<void> {
  await transaction.runAsync(
    'REPLACE INTO collection_item_drafts (item_id, draft_json) VALUES (?, ?)',
    [draft.itemId, JSON.stringify(draft)],
  );
}

export async function deleteItemDraft(transaction: Transaction, itemId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM collection_item_drafts WHERE item_id = ?', [itemId]);
}
