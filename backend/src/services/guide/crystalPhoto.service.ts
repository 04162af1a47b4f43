import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { crystalPhotos, type CrystalPhotoRow } from '../../models/crystalPhoto.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { CrystalPhoto } from '../../validators/crystal.validator.ts';
import { getImageUrl, getThumbnailUrl, storePublicImage } from '../media/publicImage.service.ts';

export type PhotoCredit = Pick<CrystalPhoto, 'title' | 'author' | 'licence' | 'sourceUrl'>;

/** Returns the photos of `crystalId`, or of every crystal if it is omitted, in display order. */
export function listCrystalPhotos(context: AppContext, crystalId?: string): CrystalPhotoRow[] {
  return context.database
    .select()
    .from(crystalPhotos)
    .where(
      and(
        isNull(crystalPhotos.removedAt),
        crystalId === undefined ? undefined : eq(crystalPhotos.crystalId, crystalId),
      ),
    )
    .orderBy(crystalPhotos.sortIndex, crystalPhotos.id)
    .all();
}

export function serializeCrystalPhoto(context: AppContext, row: CrystalPhotoRow): CrystalPhoto {
  return {
    url: getImageUrl(context, row.imageId),
    thumbnailUrl: getThumbnailUrl(context, row.imageId),
    title: row.title,
    author: row.author,
    licence: row.licence,
    sourceUrl: row.sourceUrl,
  };
}

/** Sets the display order. `photoIds` must list each current photo of `crystalId` once. */
export function reorderCrystalPhotos(
  context: AppContext,
  crystalId: string,
  photoIds: number[],
): void {
  runTransaction(context.database, () => {
    const photos = listCrystalPhotos(context, crystalId);
    if (photos.length !== photoIds.length || photos.some(({ id }) => !photoIds.includes(id))) {
      throw new ApiError(409, 'PHOTOS_CHANGED', 'These photos have changed. Reload and try again.');
    }
    for (const [index, photoId] of photoIds.entries()) {
      context.database
        .update(crystalPhotos)
        .set({ sortIndex: index - photoIds.length })
        .where(eq(crystalPhotos.id, photoId))
        .run();
    }
  });
}

/** Stores a staff upload as the last photo of `crystalId` and resolves to the photo's id. */
export async function addCrystalPhoto(
  context: AppContext,
  crystalId: string,
  source: Buffer,
  credit: PhotoCredit,
): Promise<number> {
  const imageId = await storePublicImage(context, source);
  return runTransaction(context.database, () => {
    const existingIds = listCrystalPhotos(context, crystalId).map((photo) => photo.id);
    const { id } = context.database
      .insert(crystalPhotos)
      .values({ ...credit, crystalId, imageId, sortIndex: 0 })
      .returning()
      .get();
    reorderCrystalPhotos(context, crystalId, [...existingIds, id]);
    return id;
  });
}

/** Removes a photo from the guide. Its files stay, because a product may share the same image. */
export function removeCrystalPhoto(context: AppContext, photoId: number): void {
  context.database
    .update(crystalPhotos)
    .set({ removedAt: context.getNow().toISOString() })
    .where(eq(crystalPhotos.id, photoId))
    .run();
}
