import { z } from 'zod';
import { createPublishedTextSchema, idSchema } from './common.validator.ts';
import { crystalIdSchema } from './crystal.validator.ts';

export const QUIZ_QUESTION_COUNT = 10;
export const QUIZ_OPTION_COUNT = 4;

export const practiceQuizKindSchema = z.enum(['meanings', 'photo', 'realOrFake']);

export const quizKindSchema = z
  .enum(['prize', ...practiceQuizKindSchema.options])
  .meta({ id: 'QuizKind' });
export type QuizKind = z.infer<typeof quizKindSchema>;

const optionSchema = createPublishedTextSchema(60);

/** One question of the bank, as stored in `content/games/quizzes/` and as edited by staff. */
export const quizQuestionContentSchema = z
  .strictObject({
    id: idSchema,
    crystalId: crystalIdSchema,
    prompt: createPublishedTextSchema(160),
    correctOption: optionSchema,
    incorrectOptions: z
      .array(optionSchema)
      .length(QUIZ_OPTION_COUNT - 1, `Give ${QUIZ_OPTION_COUNT - 1} wrong answers`),
    explanation: createPublishedTextSchema(300),
    isActive: z.boolean().default(true),
  })
  .refine(
    ({ correctOption, incorrectOptions }) => {
      const options = [correctOption, ...incorrectOptions].map((option) => option.toLowerCase());
      return new Set(options).size === options.length;
    },
    { path: ['incorrectOptions'], error: 'Every answer must be different' },
  );
export type QuizQuestionContent = z.infer<typeof quizQuestionContentSchema>;
