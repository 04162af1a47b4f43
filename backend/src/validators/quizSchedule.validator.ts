import { z } from 'zod';
import { idSchema } from './common.validator.ts';
import { QUIZ_QUESTION_COUNT, quizKindSchema } from './quizQuestion.validator.ts';
import { weekKeySchema } from './week.validator.ts';

export const scheduledQuizSchema = z.object({
  weekKey: weekKeySchema,
  kind: quizKindSchema,
  questionIds: z
    .array(idSchema)
    .max(QUIZ_QUESTION_COUNT, `Choose up to ${QUIZ_QUESTION_COUNT} questions`)
    .refine((ids) => new Set(ids).size === ids.length, 'Choose each question only once'),
});
export type ScheduledQuiz = z.infer<typeof scheduledQuizSchema>;

export const weeklyPrizeSchema = z.object({
  weekKey: weekKeySchema,
  productId: idSchema.nullable(),
});
export type WeeklyPrize = z.infer<typeof weeklyPrizeSchema>;
