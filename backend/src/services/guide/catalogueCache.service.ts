import { hash } from 'node:crypto';
import { constants, gzipSync } from 'node:zlib';
import { getTableName } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, type Database } from '../../config/database.ts';
import { crystals } from '../../models/crystal.model.ts';
import { crystalPhotos } from '../../models/crystalPhoto.model.ts';
import { listCrystals } from './catalogue.service.ts';

interface SerializedCatalogue {
  json: Buffer;
  gzippedJson: Buffer;
  etag: string;
}

interface CatalogueCache {
  getVersion: () => string;
  entry: { version: string; catalogue: SerializedCatalogue } | null;
}

/**
 * Returns a getter whose value changes after any write to the catalogue's tables, so no writer has
 * to invalidate the cache. Temporary triggers count this connection's writes, and SQLite's
 * `data_version` changes when another process commits.
 */
function trackCatalogueVersion({ $client: client }: Database): () => string {
  let writeCount = 0;
  client.function('count_catalogue_write', () => (writeCount += 1));
  for (const tableName of [crystals, crystalPhotos].map(getTableName)) {
    for (const operation of ['insert', 'update', 'delete']) {
      client.exec(`
        CREATE TEMP TRIGGER ${tableName}_after_${operation} AFTER ${operation} ON main.${tableName}
        BEGIN SELECT count_catalogue_write(); END
      `);
    }
  }
  const dataVersionQuery = client.prepare('PRAGMA data_version').pluck();
  return () => `${dataVersionQuery.get()}:${writeCount}`;
}

const getCatalogueCache = memoizeByDatabase<CatalogueCache>((database) => ({
  getVersion: trackCatalogueVersion(database),
  entry: null,
}));

function serializeCatalogue(context: AppContext): SerializedCatalogue {
  const json = Buffer.from(JSON.stringify({ items: listCrystals(context) }));
  return {
    json,
    gzippedJson: gzipSync(json, { level: constants.Z_BEST_COMPRESSION }),
    etag: `W/"${hash('sha256', json, 'base64url')}"`,
  };
}

/** Returns the body of GET /crystals, serialized and compressed once for each change. */
export function getSerializedCatalogue(context: AppContext): SerializedCatalogue {
  const cache = getCatalogueCache(context.database);
  const version = cache.getVersion();
  if (cache.entry?.version !== version) {
    cache.entry = { version, catalogue: serializeCatalogue(context) };
  }
  return cache.entry.catalogue;
}
