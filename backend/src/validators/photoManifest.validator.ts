import { z } from 'zod';
import { isOpenLicence } from '../utils/photoLicences.ts';
import { httpsUrlSchema } from './common.validator.ts';
import { crystalIdSchema } from './crystal.validator.ts';

const localPhotoSchema = z.strictObject({
  title: z.string().min(1),
  author: z.string().min(1),
  licence: z.string().refine(isOpenLicence, 'Expected public domain, CC0, CC BY or CC BY-SA'),
  sourceUrl: httpsUrlSchema,
  /** The path of a copy, relative to PHOTO_DIRECTORY. */
  file: z.string().regex(/^[\w-]+\/[\w-]+\.\w+$/),
});

/** A photo with no local copy. Its credit may be unknown until Commons supplies it. */
const remotePhotoSchema = localPhotoSchema.extend({
  author: localPhotoSchema.shape.author.nullable(),
  licence: localPhotoSchema.shape.licence.nullable(),
  file: z.null(),
});

const manifestPhotoSchema = z.union([localPhotoSchema, remotePhotoSchema]);
export type ManifestPhoto = z.infer<typeof manifestPhotoSchema>;

/** Each crystal's photos in display order, by crystal id. */
export const photoManifestSchema = z.record(crystalIdSchema, z.array(manifestPhotoSchema).max(3));
export type PhotoManifest = z.infer<typeof photoManifestSchema>;
