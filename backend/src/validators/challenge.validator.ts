import { z } from 'zod';
import { createPublishedTextSchema } from './common.validator.ts';
import {
  chakraSchema,
  colourSchema,
  folkloreThemeSchema,
  zodiacSignSchema,
} from './crystal.validator.ts';
import {
  practiceQuizKindSchema,
  QUIZ_QUESTION_COUNT,
  quizKindSchema,
} from './quizQuestion.validator.ts';
import { shopWeekSchema } from './week.validator.ts';

const MAX_DAY_COUNT = 7;
export const MAX_CRYSTAL_TARGET_COUNT = 20;

function createTargetCountSchema(maxCount: number): z.ZodInt {
  const error = `Enter a whole number from 1 to ${maxCount}`;
  return z.int(error).min(1, error).max(maxCount, error);
}

const crystalFilterSchema = z
  .discriminatedUnion('attribute', [
    z.object({ attribute: z.literal('colours'), value: colourSchema }),
    z.object({ attribute: z.literal('chakras'), value: chakraSchema }),
    z.object({ attribute: z.literal('zodiac'), value: zodiacSignSchema }),
    z.object({ attribute: z.literal('folkloreThemes'), value: folkloreThemeSchema }),
  ])
  .meta({
    id: 'ChallengeCrystalFilter',
    description: 'Matches a crystal whose attribute includes value.',
  });

const challengeGoalSchema = z
  .discriminatedUnion('type', [
    z.object({
      type: z.literal('viewCrystals'),
      targetCount: createTargetCountSchema(MAX_CRYSTAL_TARGET_COUNT),
      filter: crystalFilterSchema,
    }),
    z.object({
      type: z.enum(['drawCards', 'answerDailyQuestions']),
      targetCount: createTargetCountSchema(MAX_DAY_COUNT),
    }),
    z.object({
      type: z.enum(['addCollectionItems', 'addWishlistItems']),
      targetCount: createTargetCountSchema(MAX_CRYSTAL_TARGET_COUNT),
    }),
    z.object({
      type: z.literal('finishQuizzes'),
      targetCount: createTargetCountSchema(quizKindSchema.options.length),
    }),
    z.object({
      type: z.literal('scoreQuiz'),
      targetCount: createTargetCountSchema(QUIZ_QUESTION_COUNT),
      quizKind: practiceQuizKindSchema,
    }),
  ])
  .meta({ id: 'ChallengeGoal', description: 'The device measures progress towards targetCount.' });
export type ChallengeGoal = z.infer<typeof challengeGoalSchema>;

/** One challenge, as stored in `content/games/challenges.json`. */
export const challengeContentSchema = z.strictObject({
  title: createPublishedTextSchema(40),
  description: createPublishedTextSchema(160),
  goal: challengeGoalSchema,
});
export type ChallengeContent = z.infer<typeof challengeContentSchema>;

export const challengeSchema = z
  .object({
    week: shopWeekSchema,
    title: z.string(),
    description: z.string(),
    goal: challengeGoalSchema,
  })
  .meta({ id: 'Challenge' });
export type Challenge = z.infer<typeof challengeSchema>;
