import { z } from 'zod';
import {
  createPublishedTextSchema,
  httpsUrlSchema,
  idSchema,
  timestampInputSchema,
} from './common.validator.ts';
import { productSchema, productSummarySchema } from './product.validator.ts';

const MAX_TITLE_LENGTH = 80;
const MAX_FEATURED_PRODUCT_COUNT = 100;

const liveSessionStatusSchema = z
  .enum(['scheduled', 'live', 'ended', 'cancelled'])
  .meta({ id: 'LiveSessionStatus' });
export type LiveSessionStatus = z.infer<typeof liveSessionStatusSchema>;

export const liveSessionSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    startsAt: z.iso.datetime().describe('The session is on from this time until it ends.'),
    status: liveSessionStatusSchema,
    endedAt: z.iso.datetime().nullable(),
    watchUrl: z.string().nullable(),
    replayUrl: z.string().nullable(),
    featuredProductIds: z
      .array(z.string())
      .describe('Those that the caller may see. Empty until the session ends.'),
  })
  .meta({ id: 'LiveSession' });
export type LiveSession = z.infer<typeof liveSessionSchema>;

export const nextLiveSessionSchema = liveSessionSchema
  .extend({ serverTime: z.iso.datetime().describe('Corrects a countdown for the device’s clock.') })
  .meta({ id: 'NextLiveSession' });
export type NextLiveSession = z.infer<typeof nextLiveSessionSchema>;

export const lastLiveSessionSchema = liveSessionSchema
  .extend({ featuredProducts: z.array(productSchema) })
  .meta({ id: 'LastLiveSession' });
export type LastLiveSession = z.infer<typeof lastLiveSessionSchema>;

export const replaySchema = liveSessionSchema
  .extend({
    replayUrl: z.string(),
    coverProduct: productSummarySchema.nullable().describe('The first featured product.'),
  })
  .meta({ id: 'Replay' });
export type Replay = z.infer<typeof replaySchema>;

/** What staff enter. */
export const liveSessionInputSchema = z.object({
  title: createPublishedTextSchema(MAX_TITLE_LENGTH),
  startsAt: timestampInputSchema,
  watchUrl: httpsUrlSchema.nullish(),
  replayUrl: httpsUrlSchema.nullish(),
  featuredProductIds: z
    .array(idSchema)
    .max(MAX_FEATURED_PRODUCT_COUNT, `Feature up to ${MAX_FEATURED_PRODUCT_COUNT} pieces`)
    .transform((productIds) => [...new Set(productIds)])
    .optional(),
});
export type LiveSessionInput = z.infer<typeof liveSessionInputSchema>;
