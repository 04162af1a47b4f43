import { z } from 'zod';
import { createPageSchema, idSchema, timestampInputSchema } from './common.validator.ts';
import { crystalIdSchema } from './crystal.validator.ts';
import { prizeSchema } from './prize.validator.ts';

/** Bounds the number of rows that one customer can store. */
const MIN_DRAW_DATE = '2020-01-01';
const MAX_ANSWER_LENGTH = 1000;
const MAX_UPLOADED_DRAW_COUNT = 400;

const dailyDrawUploadSchema = z
  .object({
    date: z.iso
      .date()
      .refine((date) => date >= MIN_DRAW_DATE, `Too small: expected ${MIN_DRAW_DATE} or later`)
      .describe(`The local date of the device, ${MIN_DRAW_DATE} or later.`),
    crystalId: crystalIdSchema,
    questionId: idSchema.nullable().describe('Null if the device had no question to ask.'),
    answer: z.string().trim().max(MAX_ANSWER_LENGTH).describe('Empty until answered.'),
    answeredAt: timestampInputSchema
      .nullish()
      .describe('When answer was last edited. For a non-empty answer it defaults to now.'),
  })
  .meta({ id: 'DailyDrawUpload' });
export type DailyDrawUpload = z.infer<typeof dailyDrawUploadSchema>;

export const dailyDrawSyncBodySchema = z.object({
  draws: z.array(dailyDrawUploadSchema).max(MAX_UPLOADED_DRAW_COUNT),
});
export type DailyDrawSyncBody = z.infer<typeof dailyDrawSyncBodySchema>;

const dailyDrawSchema = z
  .object({
    date: z.iso.date(),
    crystalId: z.string(),
    questionId: z.string().nullable(),
    answer: z.string(),
    answeredAt: z.iso.datetime().nullable(),
    streakAfter: z.int().describe('The number of consecutive dates that end with this one.'),
  })
  .meta({ id: 'DailyDraw' });
export type DailyDraw = z.infer<typeof dailyDrawSchema>;

export const dailyDrawPageSchema = createPageSchema(dailyDrawSchema);

export const dailyDrawQuerySchema = z.object({ cursor: z.iso.date().optional() });
export type DailyDrawQuery = z.infer<typeof dailyDrawQuerySchema>;

const streakPrizeOutcomeSchema = z.object({
  awardedPrize: prizeSchema.nullable().describe('The prize that this request awarded.'),
  deferredPrizeCount: z.int().describe('Prizes that are earned but not yet awarded.'),
  deferredUntil: z.iso
    .datetime()
    .nullable()
    .describe('The first sync from this time awards a deferred prize. Null if there is none.'),
});
export type StreakPrizeOutcome = z.infer<typeof streakPrizeOutcomeSchema>;

export const dailyDrawSyncResultSchema = z
  .object({
    streakDayCount: z.int(),
    draws: z.array(dailyDrawSchema).describe('The stored draw for each uploaded date.'),
    ...streakPrizeOutcomeSchema.shape,
  })
  .meta({ id: 'DailyDrawSyncResult' });
export type DailyDrawSyncResult = z.infer<typeof dailyDrawSyncResultSchema>;
