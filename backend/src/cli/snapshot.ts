import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { openReadOnlyDatabase } from '../config/database.ts';
import { getDatabasePath, getMediaDirectory } from '../config/paths.ts';
import { createDiskMediaStorage } from '../services/media/mediaStorage.service.ts';
import { createSnapshot, type SnapshotContext } from '../services/snapshot.service.ts';
import { resolveDataDirectory } from './dataDirectory.ts';

const USAGE = 'Usage: npm run snapshot -- [<parent directory>]';

/** Applies no migration, so a snapshot from before an upgrade suits the previous release. */
function openSource(dataDirectory: string): SnapshotContext {
  const databasePath = getDatabasePath(dataDirectory);
  if (!existsSync(databasePath)) {
    throw new Error(`DATA_DIRECTORY "${dataDirectory}" has no database.`);
  }
  return {
    database: openReadOnlyDatabase(databasePath),
    mediaStorage: createDiskMediaStorage(getMediaDirectory(dataDirectory)),
  };
}

function resolveOutputDirectory(dataDirectory: string): string {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length > 1) throw new Error(USAGE);
  const parentDirectory = positionals[0] ?? path.join(dataDirectory, 'snapshots');
  const snapshotName = new Date().toISOString().replaceAll(':', '-');
  // npm runs a script in the package's directory, and sets INIT_CWD to the user's.
  return path.resolve(process.env.INIT_CWD ?? '.', parentDirectory, snapshotName);
}

async function runCommand(): Promise<void> {
  const dataDirectory = resolveDataDirectory();
  const outputDirectory = resolveOutputDirectory(dataDirectory);
  const context = openSource(dataDirectory);
  try {
    const { missingKeys } = await createSnapshot(context, outputDirectory);
    console.log(outputDirectory);
    if (missingKeys.length > 0) {
      const header = `The snapshot lacks photos that "${dataDirectory}" has lost:`;
      throw new Error([header, ...missingKeys].join('\n'));
    }
  } finally {
    context.database.$client.close();
  }
}

try {
  await runCommand();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
