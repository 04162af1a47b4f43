import path from 'node:path';

// This file is two levels below the package root in both src/ and dist/.
export const BACKEND_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const CONTENT_DIRECTORY = path.join(BACKEND_DIRECTORY, 'content');
export const DEFAULT_DATA_DIRECTORY = path.join(BACKEND_DIRECTORY, 'data');
export const MIGRATIONS_DIRECTORY = path.join(BACKEND_DIRECTORY, 'migrations');

export function getDatabasePath(dataDirectory: string): string {
  return path.join(dataDirectory, 'fernstone.sqlite');
}

export function getMediaDirectory(dataDirectory: string): string {
  return path.join(dataDirectory, 'media');
}
