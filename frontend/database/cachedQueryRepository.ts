import type { OwnerId } from '@/types/session';
import type { Transaction } from './Database';

const MAX_ENTRIES_PER_ENDPOINT = 30;

export const PUBLIC_SCOPE = 'public';

/** The shape that RTK Query's `upsertQueryEntries` takes. */
export interface CachedQuery {
  endpointName: string;
  arg: unknown;
  value: unknown;
}

export type KeyedQuery = [cacheKey: string, query: CachedQuery];

/** Returns the public entries and those of `ownerId`. */
export async function readCachedQueries(
  transaction: Transaction,
  ownerId: OwnerId,
): Promise<KeyedQuery[]> {
  const rows = await transaction.getAllAsync<{ cacheKey: string; entryJson: string }>(
    'SELECT cache_key AS cacheKey, entry_json AS entryJson FROM cached_queries WHERE scope IN (?, ?)',
    [PUBLIC_SCOPE, ownerId],
  );
  return rows.map((row) => [row.cacheKey, JSON.parse(row.entryJson)]);
}

/**
 * Stores `query` and evicts its endpoint's least recently written entries.
 * The entry without filters, whose argument is `{}`, is never evicted.
 */
export async function writeCachedQuery(
  transaction: Transaction,
  cacheKey: string,
  scope: OwnerId | typeof PUBLIC_SCOPE,
  query: CachedQuery,
): Promise<void> {
  await transaction.runAsync(
    'REPLACE INTO cached_queries (cache_key, endpoint_name, scope, entry_json) VALUES (?, ?, ?, ?)',
    [cacheKey, query.endpointName, scope, JSON.stringify(query)],
  );
  await transaction.runAsync(
    `DELETE FROM cached_queries WHERE rowid IN (
       SELECT rowid FROM cached_queries WHERE endpoint_name = ? AND cache_key <> ?
       ORDER BY rowid DESC LIMIT -1 OFFSET ?
     )`,
    [query.endpointName, `${query.endpointName}({})`, MAX_ENTRIES_PER_ENDPOINT],
  );
}

export async function deleteAccountQueries(transaction: Transaction): Promise<void> {
  await transaction.runAsync('DELETE FROM cached_queries WHERE scope <> ?', [PUBLIC_SCOPE]);
}
