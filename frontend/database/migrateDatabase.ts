import type { SqlConnection } from './Database';
import { CREATE_CORE_TABLES } from './migrations/001-core';
import { CREATE_CATALOGUE_TABLE } from './migrations/002-catalogue';
import { CREATE_COLLECTION_TABLES } from './migrations/003-collection';
import { CREATE_GAMES_TABLES } from './migrations/004-games';
import { CREATE_NOTIFICATIONS_TABLES } from './migrations/005-notifications';

/** Append only. A migration's schema version is its index plus 1. */
const MIGRATIONS = [
  CREATE_CORE_TABLES,
  CREATE_CATALOGUE_TABLE,
  CREATE_COLLECTION_TABLES,
  CREATE_GAMES_TABLES,
  CREATE_NOTIFICATIONS_TABLES,
];

export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    throw new Error(
      `schemaVersion ${schemaVersion} exceeds supported version ${migrations.length}`,
    );
  }
  if (schemaVersion === migrations.length) return;

  await connection.withTransactionAsync(async () => {
    for (const sql of migrations.slice(schemaVersion)) await connection.execAsync(sql);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
