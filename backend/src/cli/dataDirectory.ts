import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_DATA_DIRECTORY, getDatabasePath } from '../config/paths.ts';

/** Defaults to the development database only if it exists, so a production command never creates it. */
export function resolveDataDirectory(): string {
  if (process.env.DATA_DIRECTORY) return path.resolve(process.env.DATA_DIRECTORY);
  if (existsSync(getDatabasePath(DEFAULT_DATA_DIRECTORY))) return DEFAULT_DATA_DIRECTORY;
  throw new Error('DATA_DIRECTORY is not set. Set it to the value that the server uses.');
}
