import type { z } from 'zod';
import { createFilesField, type UploadedFile } from './fields.ts';

const MAX_PHOTO_MEGABYTES = 25;

/** Marks the field named "photos" when an image is refused. */
export const PHOTO_FIELDS_BY_ERROR_CODE = {
  INVALID_IMAGE: 'photos',
  IMAGE_TOO_LARGE: 'photos',
  TOO_MANY_IMAGES: 'photos',
};

export function createPhotosField(minCount: 0 | 1, maxCount: number): z.ZodType<UploadedFile[]> {
  const filesField = createFilesField(maxCount, MAX_PHOTO_MEGABYTES);
  return filesField.refine((files) => files.length >= minCount, 'Choose a photo');
}
