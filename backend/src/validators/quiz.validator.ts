import { z } from 'zod';
import { createListSchema } from './common.validator.ts';
import { prizeSchema } from './prize.validator.ts';
import { productSummarySchema } from './product.validator.ts';
import {
  practiceQuizKindSchema,
  QUIZ_OPTION_COUNT,
  QUIZ_QUESTION_COUNT,
} from './quizQuestion.validator.ts';
import { shopWeekSchema } from './week.validator.ts';

const quizQuestionSchema = z
  .object({ prompt: z.string(), options: z.array(z.string()) })
  .meta({ id: 'QuizQuestion' });

const solvedQuizQuestionSchema = z
  .object({
    ...quizQuestionSchema.shape,
    id: z.string(),
    correctOptionIndex: z.int(),
    explanation: z.string(),
    crystalId: z
      .string()
      .describe('The entry that supports the answer. The photo quiz shows its image.'),
  })
  .meta({ id: 'SolvedQuizQuestion' });
export type SolvedQuizQuestion = z.infer<typeof solvedQuizQuestionSchema>;

const quizShape = {
  id: z.string().describe('Differs every week.'),
  title: z.string(),
  description: z.string(),
};

const prizeQuizSchema = z
  .object({
    ...quizShape,
    kind: z.literal('prize'),
    questions: z.array(quizQuestionSchema),
    maxAttemptCount: z.int(),
    prizeProduct: productSummarySchema
      .nullable()
      .describe('Null if staff will choose the product after the draw.'),
  })
  .meta({ id: 'PrizeQuiz' });

const practiceQuizSchema = z
  .object({
    ...quizShape,
    kind: practiceQuizKindSchema,
    questions: z.array(solvedQuizQuestionSchema),
  })
  .meta({ id: 'PracticeQuiz' });

const quizSchema = z.union([prizeQuizSchema, practiceQuizSchema]).meta({ id: 'Quiz' });
export type Quiz = z.infer<typeof quizSchema>;

export const quizListSchema = z
  .object({ week: shopWeekSchema, items: z.array(quizSchema) })
  .meta({ id: 'QuizList' });
export type QuizList = z.infer<typeof quizListSchema>;

export const quizAttemptBodySchema = z.object({
  optionIndexes: z
    .array(z.int().min(0).lt(QUIZ_OPTION_COUNT))
    .max(QUIZ_QUESTION_COUNT)
    .describe('The chosen option of each question, in order.'),
});
export type QuizAttemptBody = z.infer<typeof quizAttemptBodySchema>;

const quizAttemptSchema = z
  .object({
    id: z.string(),
    quizId: z.string(),
    weekKey: z.string(),
    optionIndexes: z.array(z.int()),
    score: z.int(),
    total: z.int(),
    finishedAt: z.iso.datetime(),
  })
  .meta({ id: 'QuizAttempt' });
export type QuizAttempt = z.infer<typeof quizAttemptSchema>;

const remainingAttemptCountSchema = z.int().nullable().describe('Null for a practice quiz.');

export const quizAttemptResultSchema = z
  .object({
    ...quizAttemptSchema.shape,
    bestScore: z.int(),
    remainingAttemptCount: remainingAttemptCountSchema,
  })
  .meta({ id: 'QuizAttemptResult' });
export type QuizAttemptResult = z.infer<typeof quizAttemptResultSchema>;

const quizEntrySchema = z
  .object({
    quizId: z.string(),
    bestAttempt: quizAttemptSchema.nullable().describe('Null if no score is stored.'),
    remainingAttemptCount: remainingAttemptCountSchema,
  })
  .meta({ id: 'QuizEntry' });
export type QuizEntry = z.infer<typeof quizEntrySchema>;

export const quizEntryListSchema = createListSchema(quizEntrySchema);

const prizeDrawSchema = z
  .object({
    quizId: z.string(),
    weekKey: z.string(),
    drawnAt: z.iso.datetime(),
    entrantCount: z.int(),
    topScore: z.int().nullable().describe('Null if nobody entered.'),
    questions: z
      .array(solvedQuizQuestionSchema.nullable())
      .describe('In quiz order. A question that the open prize quiz repeats is null.'),
    bestAttempt: quizAttemptSchema.nullable().describe('The entry of the caller.'),
    prize: prizeSchema.nullable().describe('Null unless the caller won.'),
  })
  .meta({ id: 'PrizeDraw' });
export type PrizeDraw = z.infer<typeof prizeDrawSchema>;

export const latestPrizeDrawSchema = z.object({
  prizeDraw: prizeDrawSchema.nullable().describe('Null before the first draw.'),
});
export type LatestPrizeDraw = z.infer<typeof latestPrizeDrawSchema>;
