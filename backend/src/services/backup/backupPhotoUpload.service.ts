import { hash, randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { count, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { backupPhotos } from '../../models/backupPhoto.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { assertWithinBackupLimit } from '../../utils/backupLimit.ts';
import { convertImage } from '../../utils/imageConversion.ts';
import { PHOTO_RETENTION_DAYS, retainPhoto } from './backupPhoto.service.ts';
import { dequeueFileDeletion, queueFileDeletion } from '../media/fileDeletion.service.ts';

const QUOTA_GIGABYTES = 5;
const QUOTA_BYTE_COUNT = QUOTA_GIGABYTES * 1024 ** 3;
const MAX_PHOTO_COUNT = 100_000;
const JPEG_QUALITY = 90;
const FILE_WRITE_TIMEOUT_MINUTES = 10;

function assertWithinQuota(context: AppContext, customerId: string, addedByteCount: number): void {
  const { photoCount, byteCount } = context.database
    .select({ photoCount: count(), byteCount: sql<number>`total(${backupPhotos.byteCount})` })
    .from(backupPhotos)
    .where(eq(backupPhotos.customerId, customerId))
    .get()!;
  assertWithinBackupLimit(photoCount + 1, MAX_PHOTO_COUNT, 'photos');
  if (byteCount + addedByteCount > QUOTA_BYTE_COUNT) {
    throw new ApiError(
      413,
      'BACKUP_STORAGE_FULL',
      `A backup holds up to ${QUOTA_GIGABYTES} GB of photos. Photos you remove free their space after ${PHOTO_RETENTION_DAYS} days.`,
    );
  }
}

/** Resolves to the key of a new file, which is deleted later unless the caller dequeues it. */
async function writeTemporaryFile(context: AppContext, content: Buffer): Promise<string> {
  const fileId = randomUUID();
  const storageKey = `backups/${fileId.slice(0, 2)}/${fileId}.jpg`;
  const deletionDueAt = addMinutes(context.getNow(), FILE_WRITE_TIMEOUT_MINUTES);
  queueFileDeletion(context, storageKey, deletionDueAt);
  await context.mediaStorage.writeFile(storageKey, content);
  if (context.getNow() < deletionDueAt) return storageKey;
  // The queued deletion may have run before the write or may still follow it.
  await context.mediaStorage.deleteFile(storageKey);
  throw new Error(`writing "${storageKey}" exceeded ${FILE_WRITE_TIMEOUT_MINUTES} minutes`);
}

/**
 * Stores an upright JPEG copy of `source` without metadata, unless the customer already has the
 * photo. Resolves to its id: `originalId` if given, otherwise the SHA-256 digest of `source`.
 */
export async function storeBackupPhoto(
  context: AppContext,
  customerId: string,
  source: Buffer,
  originalId?: string,
): Promise<string> {
  const id = originalId ?? hash('sha256', source);
  if (retainPhoto(context, customerId, id)) return id;

  const content = await convertImage(source, (image) =>
    image.flatten({ background: 'white' }).jpeg({ quality: JPEG_QUALITY }),
  );
  const byteCount = content.length;
  assertWithinQuota(context, customerId, byteCount);
  const storageKey = await writeTemporaryFile(context, content);

  runTransaction(context.database, () => {
    // A concurrent upload can store the same photo, or use up the quota, during the write.
    if (retainPhoto(context, customerId, id)) return;
    assertWithinQuota(context, customerId, byteCount);
    context.database
      .insert(backupPhotos)
      .values({ customerId, id, storageKey, byteCount, retainedAt: context.getNow().toISOString() })
      .run();
    dequeueFileDeletion(context, storageKey);
  });
  return id;
}
