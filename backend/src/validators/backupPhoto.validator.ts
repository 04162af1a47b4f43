import { z } from 'zod';

const MAX_QUERIED_PHOTO_COUNT = 1000;

export const photoIdSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'expected a SHA-256 digest in lower-case hexadecimal');

export const backupPhotoSchema = z.object({ id: photoIdSchema });
export type BackupPhoto = z.infer<typeof backupPhotoSchema>;

export const photoIdListSchema = z.object({
  photoIds: z.array(photoIdSchema).max(MAX_QUERIED_PHOTO_COUNT),
});
export type PhotoIdList = z.infer<typeof photoIdListSchema>;

export const photoUploadQuerySchema = z.object({
  originalId: photoIdSchema
    .optional()
    .describe('The id of a restored photo, whose re-encoded bytes have a different digest.'),
});
export type PhotoUploadQuery = z.infer<typeof photoUploadQuerySchema>;
