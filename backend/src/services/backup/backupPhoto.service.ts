import { subDays } from 'date-fns/subDays';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { backupPhotos } from '../../models/backupPhoto.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { queueFileDeletion } from '../media/fileDeletion.service.ts';

export const PHOTO_RETENTION_DAYS = 7;

const getStatements = memoizeByDatabase((database) => {
  const isRequestedPhoto = and(
    eq(backupPhotos.customerId, sql.placeholder('customerId')),
    eq(backupPhotos.id, sql.placeholder('photoId')),
  );
  return {
    selectPhoto: database.select().from(backupPhotos).where(isRequestedPhoto).prepare(),
    updatePhoto: database
      .update(backupPhotos)
      .set({
        referenceCount: sql`${backupPhotos.referenceCount} + ${sql.placeholder('referenceDelta')}`,
        retainedAt: sql`${sql.placeholder('retainedAt')}`,
      })
      .where(isRequestedPhoto)
      .prepare(),
  };
});

/** Also restarts the photo's retention period. Returns false if the photo is not stored. */
function adjustReferenceCount(
  context: AppContext,
  customerId: string,
  photoId: string,
  referenceDelta: number,
): boolean {
  const { updatePhoto } = getStatements(context.database);
  const retainedAt = context.getNow().toISOString();
  return updatePhoto.run({ customerId, photoId, referenceDelta, retainedAt }).changes > 0;
}

/**
 * Returns whether the photo is stored, and restarts its retention period, so that a device which
 * is told that a photo exists has that long to send the item that lists it.
 */
export function retainPhoto(context: AppContext, customerId: string, photoId: string): boolean {
  return adjustReferenceCount(context, customerId, photoId, 0);
}

/** Retains each of `photoIds` that is stored and returns the others. */
export function findMissingPhotoIds(
  context: AppContext,
  customerId: string,
  photoIds: string[],
): string[] {
  return runTransaction(context.database, () =>
    [...new Set(photoIds)].filter((photoId) => !retainPhoto(context, customerId, photoId)),
  );
}

/** Call it in the transaction that changes an item's photos. Throws if a new one is not stored. */
export function updatePhotoReferences(
  context: AppContext,
  customerId: string,
  previousPhotoIds: string[],
  photoIds: string[],
): void {
  for (const photoId of previousPhotoIds.filter((id) => !photoIds.includes(id))) {
    adjustReferenceCount(context, customerId, photoId, -1);
  }
  for (const photoId of photoIds.filter((id) => !previousPhotoIds.includes(id))) {
    const isStored = adjustReferenceCount(context, customerId, photoId, 1);
    if (!isStored) {
      throw new ApiError(409, 'PHOTO_MISSING', 'A photo didn’t reach us. Please back up again.');
    }
  }
}

export async function readBackupPhoto(
  context: AppContext,
  customerId: string,
  photoId: string,
): Promise<Buffer> {
  const photo = getStatements(context.database).selectPhoto.get({ customerId, photoId });
  const content = photo && (await context.mediaStorage.readFile(photo.storageKey));
  if (!content) throw new ApiError(404, 'PHOTO_NOT_FOUND', 'That photo isn’t in your backup.');
  return content;
}

function deletePhotos(context: AppContext, condition: SQL | undefined): void {
  runTransaction(context.database, () => {
    const photos = context.database.delete(backupPhotos).where(condition).returning().all();
    for (const { storageKey } of photos) queueFileDeletion(context, storageKey, context.getNow());
  });
}

export function deleteUnreferencedPhotos(context: AppContext): void {
  const cutoff = subDays(context.getNow(), PHOTO_RETENTION_DAYS).toISOString();
  deletePhotos(
    context,
    and(eq(backupPhotos.referenceCount, 0), lt(backupPhotos.retainedAt, cutoff)),
  );
}

export function deleteCustomerPhotos(context: AppContext, customerId: string): void {
  deletePhotos(context, eq(backupPhotos.customerId, customerId));
}
