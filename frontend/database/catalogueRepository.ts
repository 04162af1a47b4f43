import type { Crystal } from '@/api/generated/endpoints';
import type { Transaction } from './Database';

export interface Catalogue {
  crystals: Crystal[];
  etag: string | null;
}

export async function readCatalogue(transaction: Transaction): Promise<Catalogue> {
  const [row] = await transaction.getAllAsync<{ etag: string | null; crystalsJson: string }>(
    'SELECT etag, crystals_json AS crystalsJson FROM catalogue',
    [],
  );
  return row
    ? { crystals: JSON.parse(row.crystalsJson), etag: row.etag }
    : { crystals: [], etag: null };
}

export async function writeCatalogue(
  transaction: Transaction,
  catalogue: Catalogue,
): Promise<void> {
  await transaction.runAsync('REPLACE INTO catalogue (id, etag, crystals_json) VALUES (1, ?, ?)', [
    catalogue.etag,
    JSON.stringify(catalogue.crystals),
  ]);
}
