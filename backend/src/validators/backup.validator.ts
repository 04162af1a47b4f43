import { z } from 'zod';
import { photoIdSchema } from './backupPhoto.validator.ts';
import { idSchema, timestampInputSchema } from './common.validator.ts';
import { crystalIdSchema } from './crystal.validator.ts';

export const MAX_PHOTO_RECORD_COUNT = 200;
export const MAX_WISHLIST_ITEM_COUNT = 2000;
const MAX_BATCH_ITEM_COUNT = 1000;
const MAX_NAME_LENGTH = 200;
const MAX_NOTES_LENGTH = 2000;

const timestampSchema = timestampInputSchema.pipe(z.iso.datetime());

const photoRecordSchema = z
  .object({
    id: photoIdSchema,
    addedAt: timestampSchema.describe('When a user last added the photo to the item.'),
    removedAt: timestampSchema.nullable().describe('When a user last removed it.'),
    listedAt: timestampSchema.describe('The updatedAt of the newest version that had the photo.'),
    sortIndex: z.int().min(0).describe('Its index in the photoIds of that version.'),
  })
  .meta({ id: 'PhotoRecordInput', outputId: 'PhotoRecord' });
export type PhotoRecord = z.infer<typeof photoRecordSchema>;

const photoHistorySchema = z
  .object({
    updatedAt: timestampSchema.describe('The updatedAt of the newest version recorded.'),
    clearedAt: timestampSchema.nullable().describe('The updatedAt of the newest tombstone.'),
    records: z.array(photoRecordSchema).max(MAX_PHOTO_RECORD_COUNT),
  })
  .meta({ id: 'PhotoHistoryInput', outputId: 'PhotoHistory' });
export type PhotoHistory = z.infer<typeof photoHistorySchema>;

const backupItemInputSchema = z
  .object({
    id: z.uuid(),
    crystalId: crystalIdSchema.nullable().default(null),
    customName: z.string().max(MAX_NAME_LENGTH),
    photoIds: z.array(photoIdSchema).max(MAX_PHOTO_RECORD_COUNT),
    notes: z.string().max(MAX_NOTES_LENGTH),
    acquiredOn: z.iso.date().nullable().default(null),
    pricePaidMinor: z.int().min(0).nullable().default(null),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable().default(null),
    photoHistory: photoHistorySchema.nullable().default(null),
  })
  .meta({ id: 'BackupItemInput' });
export type BackupItemInput = z.infer<typeof backupItemInputSchema>;

const backupItemSchema = backupItemInputSchema
  .extend({ photoHistory: photoHistorySchema })
  .meta({ id: 'BackupItem' });
export type BackupItem = z.infer<typeof backupItemSchema>;

const wishlistItemSchema = z
  .object({
    id: z.uuid(),
    crystalId: crystalIdSchema,
    notifyOnStock: z.boolean(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable().default(null),
  })
  .meta({ id: 'BackupWishlistItem' });
export type BackupWishlistItem = z.infer<typeof wishlistItemSchema>;

const wishlistItemInputSchema = wishlistItemSchema
  .partial({ updatedAt: true })
  .transform((item) => ({ ...item, updatedAt: item.updatedAt ?? item.createdAt }));

export const backupChangesSchema = z
  .object({
    items: z.array(backupItemInputSchema).max(MAX_BATCH_ITEM_COUNT),
    wishlist: z.array(wishlistItemInputSchema).max(MAX_WISHLIST_ITEM_COUNT),
  })
  .meta({ id: 'BackupChanges' });
export type BackupChanges = z.infer<typeof backupChangesSchema>;

const backupContentSchema = z.object({
  items: z.array(backupItemSchema),
  wishlist: z.array(wishlistItemSchema),
});

export const backupMergeResultSchema = backupContentSchema
  .extend({ backedUpAt: z.iso.datetime() })
  .meta({ id: 'BackupMergeResult' });
export type BackupMergeResult = z.infer<typeof backupMergeResultSchema>;

export const backupPageQuerySchema = z.object({ cursor: idSchema.optional() });
export type BackupPageQuery = z.infer<typeof backupPageQuerySchema>;

export const backupPageSchema = backupContentSchema
  .extend({ nextCursor: z.string().nullable() })
  .meta({ id: 'BackupPage' });
export type BackupPage = z.infer<typeof backupPageSchema>;

const versionsSchema = z.record(z.string(), z.string());

export const backupSummarySchema = z
  .object({
    backedUpAt: z.iso.datetime().nullable(),
    itemVersions: versionsSchema.describe('The updatedAt of each item, by id.'),
    wishlistVersions: versionsSchema.describe('The updatedAt of each entry, by crystalId.'),
  })
  .meta({ id: 'BackupSummary' });
export type BackupSummary = z.infer<typeof backupSummarySchema>;
