import type { Crystal } from '@/api/generated/endpoints';
import { zCrystal } from '@/api/generated/validators/zod.gen';
import type { Transaction } from './Database';

export interface Catalogue {
  /** In the server's order, which is A to Z. */
  crystals: Crystal[];
  etag: string | null;
}

function parseCrystals(crystalsJson: string): Crystal[] | null {
  try {
    const crystals = JSON.parse(crystalsJson);
    // Every entry passed one schema before it was written, so the first shows whether a release
    // has since added a field. Validating them all would delay the launch.
    zCrystal.parse(crystals[0]);
    return crystals;
  } catch {
    return null;
  }
}

/** Returns null if the cache is absent or unreadable, so that it is downloaded again. */
export async function readCatalogue(transaction: Transaction): Promise<Catalogue | null> {
  const [row] = await transaction.getAllAsync<{ etag: string | null; crystalsJson: string }>(
    'SELECT etag, crystals_json AS crystalsJson FROM catalogue',
    [],
  );
  if (!row) return null;
  const crystals = parseCrystals(row.crystalsJson);
  return crystals && { crystals, etag: row.etag };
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
