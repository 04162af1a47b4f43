import { z } from 'zod';
import { createListSchema, createPublishedTextSchema, idSchema } from './common.validator.ts';

/** One daily question, as stored in `content/games/` and as edited by staff. */
export const dailyQuestionContentSchema = z.strictObject({
  id: idSchema,
  text: createPublishedTextSchema(140),
  isActive: z.boolean().default(true),
});

const dailyQuestionSchema = z
  .object({
    id: z.string(),
    text: z.string(),
    isActive: z.boolean().describe('An inactive question is listed only for past draws.'),
  })
  .meta({ id: 'DailyQuestion' });
export type DailyQuestion = z.infer<typeof dailyQuestionSchema>;

export const dailyQuestionListSchema = createListSchema(dailyQuestionSchema);
