import { eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { crystalPhotos, type CrystalPhotoRow } from '../../models/crystalPhoto.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import {
  addCrystalPhoto,
  listCrystalPhotos,
  removeCrystalPhoto,
  reorderCrystalPhotos,
  type PhotoCredit,
} from './crystalPhoto.service.ts';

export function requireCrystalPhoto(
  context: AppContext,
  crystalId: string,
  photoId: number,
): CrystalPhotoRow {
  const photo = listCrystalPhotos(context, crystalId).find(({ id }) => id === photoId);
  if (!photo) throw new ApiError(404, 'PHOTO_NOT_FOUND', 'That photo is no longer in the guide.');
  return photo;
}

export function updatePhotoCredit(context: AppContext, photoId: number, credit: PhotoCredit): void {
  context.database.update(crystalPhotos).set(credit).where(eq(crystalPhotos.id, photoId)).run();
}

/** Idempotent: if the crystal already has the same image, that photo takes `credit` instead. */
export async function uploadCrystalPhoto(
  context: AppContext,
  crystalId: string,
  source: Buffer,
  credit: PhotoCredit,
): Promise<void> {
  const photoId = await addCrystalPhoto(context, crystalId, source, credit);
  const { imageId } = requireCrystalPhoto(context, crystalId, photoId);
  const earlierPhoto = listCrystalPhotos(context, crystalId).find(
    (photo) => photo.imageId === imageId && photo.id < photoId,
  );
  if (!earlierPhoto) return;
  removeCrystalPhoto(context, photoId);
  updatePhotoCredit(context, earlierPhoto.id, credit);
}

/** Swaps a photo with the one before it. The first photo stays first. */
export function moveCrystalPhotoUp(context: AppContext, photo: CrystalPhotoRow): void {
  const photoIds = listCrystalPhotos(context, photo.crystalId).map(({ id }) => id);
  const index = photoIds.indexOf(photo.id);
  photoIds.splice(index, 1);
  photoIds.splice(Math.max(0, index - 1), 0, photo.id);
  reorderCrystalPhotos(context, photo.crystalId, photoIds);
}
