import { mkdirSync } from 'node:fs';
import type { Logger } from 'pino';
import {
  createDiskMediaStorage,
  type MediaStorage,
} from '../services/media/mediaStorage.service.ts';
import { openDatabase, type Database } from './database.ts';
import type { Environment } from './environment.ts';
import { createLogger } from './logger.ts';
import { getDatabasePath, getMediaDirectory } from './paths.ts';

/** The dependencies that an entry point supplies. Every service takes it as its first parameter. */
export interface AppContext {
  environment: Environment;
  database: Database;
  mediaStorage: MediaStorage;
  logger: Logger;
  getNow: () => Date;
}

/** Opens the database and media storage in `dataDirectory`, creating them if they do not exist. */
export function openDataDirectory(
  dataDirectory: string,
): Pick<AppContext, 'database' | 'mediaStorage'> {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  return {
    database: openDatabase(getDatabasePath(dataDirectory)),
    mediaStorage: createDiskMediaStorage(getMediaDirectory(dataDirectory)),
  };
}

export function createAppContext(environment: Environment): AppContext {
  return {
    environment,
    ...openDataDirectory(environment.DATA_DIRECTORY),
    logger: createLogger(environment.LOG_LEVEL),
    getNow: () => new Date(),
  };
}
