import { z } from 'zod';

const MAX_POINTS_DELTA = 10_000_000;

export const pointsDeltaSchema = z.int().min(-MAX_POINTS_DELTA).max(MAX_POINTS_DELTA);
export const pointsReasonSchema = z.string().trim().min(1).max(200);

const pointsEntryKindSchema = z
  .enum(['websiteAdjustment', 'staffAdjustment', 'redemption', 'refund'])
  .meta({ id: 'PointsEntryKind' });
export type PointsEntryKind = z.infer<typeof pointsEntryKindSchema>;

export const pointsEntrySchema = z
  .object({
    id: z.string(),
    kind: pointsEntryKindSchema,
    pointsDelta: z.int(),
    reason: z.string(),
    orderId: z.string().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'PointsEntry' });
export type PointsEntry = z.infer<typeof pointsEntrySchema>;
