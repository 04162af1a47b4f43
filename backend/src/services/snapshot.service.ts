import { mkdir, rename, rm } from 'node:fs/promises';
import pMap from 'p-map';
import type { AppContext } from '../config/context.ts';
import { openReadOnlyDatabase } from '../config/database.ts';
import { getDatabasePath, getMediaDirectory } from '../config/paths.ts';
import { backupPhotos } from '../models/backupPhoto.model.ts';
import { createDiskMediaStorage, type MediaStorage } from './media/mediaStorage.service.ts';
import { listPublicImageKeys } from './media/publicImage.service.ts';

const MAX_ATTEMPT_COUNT = 10;
const COPY_CONCURRENCY = 4;

export type SnapshotContext = Pick<AppContext, 'database' | 'mediaStorage'>;

interface SnapshotResult {
  /** The backup photos that the source database lists and the source media storage has lost. */
  missingKeys: string[];
}

/** Copies one committed state of the database. Resolves to the keys of that state's backup photos. */
async function copyDatabase(context: SnapshotContext, databasePath: string): Promise<string[]> {
  await rm(databasePath, { force: true });
  context.database.$client.prepare('VACUUM INTO ?').run(databasePath);
  const copy = openReadOnlyDatabase(databasePath);
  const rows = copy.select({ storageKey: backupPhotos.storageKey }).from(backupPhotos).all();
  copy.$client.close();
  return rows.map((row) => row.storageKey);
}

/** Makes `target` hold exactly `keys`. Resolves to those that neither storage has. */
async function mirrorFiles(
  source: MediaStorage,
  target: MediaStorage,
  keys: string[],
): Promise<string[]> {
  const pendingKeys = new Set(keys);
  for (const key of await target.listKeys()) {
    if (pendingKeys.has(key)) pendingKeys.delete(key);
    else await target.deleteFile(key);
  }
  const missingKeys: string[] = [];
  const copyFile = async (key: string): Promise<void> => {
    const content = await source.readFile(key);
    if (content) await target.writeFile(key, content);
    else missingKeys.push(key);
  };
  await pMap(pendingKeys, copyFile, { concurrency: COPY_CONCURRENCY });
  return missingKeys;
}

/**
 * A media file never changes, is written before its row and is deleted after it. So copying the
 * database first can miss only a file that was deleted since, and the next attempt omits its row.
 * A row that outlasts its file for two attempts means that the source has lost the file.
 */
async function copyData(context: SnapshotContext, directory: string): Promise<SnapshotResult> {
  const targetStorage = createDiskMediaStorage(getMediaDirectory(directory));
  let previousMissingKeys = new Set<string>();
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const photoKeys = await copyDatabase(context, getDatabasePath(directory));
    const keys = [...photoKeys, ...(await listPublicImageKeys(context))];
    const missingKeys = await mirrorFiles(context.mediaStorage, targetStorage, keys);
    if (missingKeys.every((key) => previousMissingKeys.has(key))) return { missingKeys };
    previousMissingKeys = new Set(missingKeys);
  }
  throw new Error(`backup photos were deleted during each of ${MAX_ATTEMPT_COUNT} attempts`);
}

/**
 * Copies the database and media into the new `outputDirectory`, laid out as a data directory, while
 * a server writes to them. `outputDirectory` appears only when the copy is complete.
 */
export async function createSnapshot(
  context: SnapshotContext,
  outputDirectory: string,
): Promise<SnapshotResult> {
  const stagingDirectory = `${outputDirectory}.partial`;
  await mkdir(stagingDirectory, { recursive: true, mode: 0o700 });
  try {
    const result = await copyData(context, stagingDirectory);
    await rename(stagingDirectory, outputDirectory);
    return result;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
