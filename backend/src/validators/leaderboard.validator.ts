import { z } from 'zod';
import { publicCustomerSchema } from './friend.validator.ts';
import { shopWeekSchema } from './week.validator.ts';

const leaderboardEntrySchema = z
  .object({
    ...publicCustomerSchema.shape,
    weekKey: z.string(),
    points: z.int().describe('Leaderboard points. They are not loyalty points.'),
    rank: z.int().describe('Equal points share a rank: 1, 1, 3.'),
  })
  .meta({ id: 'LeaderboardEntry' });

const leaderboardRuleSchema = z
  .object({
    activity: z.enum(['dailyDraw', 'prizeQuizAnswer', 'practiceQuiz']),
    description: z.string(),
    pointsEach: z.int(),
    earnedPoints: z.int().describe('What the caller has earned from this rule in the week.'),
  })
  .meta({ id: 'LeaderboardRule' });
export type LeaderboardRule = z.infer<typeof leaderboardRuleSchema>;

export const leaderboardSchema = z
  .object({
    week: shopWeekSchema,
    items: z.array(leaderboardEntrySchema),
    rules: z.array(leaderboardRuleSchema),
  })
  .meta({ id: 'Leaderboard' });
export type Leaderboard = z.infer<typeof leaderboardSchema>;
