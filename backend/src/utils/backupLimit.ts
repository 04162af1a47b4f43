import { ApiError } from './ApiError.ts';

/** `unit` completes the user's message, for example `'pieces'`. */
export function assertWithinBackupLimit(actualCount: number, maxCount: number, unit: string): void {
  if (actualCount <= maxCount) return;
  const message = `A backup holds up to ${maxCount.toLocaleString('en-GB')} ${unit}.`;
  throw new ApiError(413, 'BACKUP_LIMIT_EXCEEDED', message);
}
