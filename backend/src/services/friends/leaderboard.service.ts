import { and, between, count, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, type Database } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';
import { dailyDraws } from '../../models/dailyDraw.model.ts';
import { friendships } from '../../models/friend.model.ts';
import { quizEntries, quizzes } from '../../models/quiz.model.ts';
import type { Leaderboard, LeaderboardRule } from '../../validators/leaderboard.validator.ts';
import { practiceQuizKindSchema, type QuizKind } from '../../validators/quizQuestion.validator.ts';
import { compareDisplayNames, publicCustomerColumns } from './publicCustomer.service.ts';
import { getCurrentWeek } from '../games/week.service.ts';

type Activity = LeaderboardRule['activity'];

/** Only what the server can verify earns points. Practice answers are public, so those scores do not. */
const RULES: Omit<LeaderboardRule, 'earnedPoints'>[] = [
  {
    activity: 'dailyDraw',
    description: 'Each daily card, if you are online and signed in that day',
    pointsEach: 10,
  },
  {
    activity: 'prizeQuizAnswer',
    description: 'Each right answer in your best try at the prize quiz',
    pointsEach: 10,
  },
  {
    activity: 'practiceQuiz',
    description: 'Each of the other quizzes that you finish, once a week',
    pointsEach: 5,
  },
];

/** Matches the outer query's customer's entries in the week's quizzes of `kinds`. */
function createEntryCondition(database: Database, kinds: QuizKind[]): SQL | undefined {
  const quizIds = database
    .select({ id: quizzes.id })
    .from(quizzes)
    .where(and(eq(quizzes.weekKey, sql.placeholder('weekKey')), inArray(quizzes.kind, kinds)));
  return and(eq(quizEntries.customerId, customers.id), inArray(quizEntries.quizId, quizIds));
}

/** Returns a subquery for each activity, counting it for the outer query's customer. */
function createActivityColumns(database: Database): Record<Activity, SQL<number>> {
  const isInWeek = between(
    dailyDraws.date,
    sql.placeholder('firstDate'),
    sql.placeholder('lastDate'),
  );
  const drawCount = database
    .select({ count: count() })
    .from(dailyDraws)
    .where(and(eq(dailyDraws.customerId, customers.id), isInWeek, eq(dailyDraws.isOnTime, true)));
  const prizeQuizScore = database
    .select({ score: quizEntries.bestScore })
    .from(quizEntries)
    .where(createEntryCondition(database, ['prize']));
  const practiceQuizCount = database
    .select({ count: count() })
    .from(quizEntries)
    .where(createEntryCondition(database, practiceQuizKindSchema.options));
  return {
    dailyDraw: sql`${drawCount}`,
    prizeQuizAnswer: sql`coalesce(${prizeQuizScore}, 0)`,
    practiceQuiz: sql`${practiceQuizCount}`,
  };
}

const getActivityQuery = memoizeByDatabase((database) => {
  const customerId = sql.placeholder('customerId');
  const friendIds = database
    .select({ id: friendships.friendId })
    .from(friendships)
    .where(and(eq(friendships.customerId, customerId), eq(friendships.status, 'accepted')));
  return database
    .select({ ...publicCustomerColumns, activityCounts: createActivityColumns(database) })
    .from(customers)
    .where(or(eq(customers.id, customerId), inArray(customers.id, friendIds)))
    .prepare();
});

function sumPoints(activityCounts: Record<Activity, number>): number {
  return RULES.reduce((sum, rule) => sum + rule.pointsEach * activityCounts[rule.activity], 0);
}

/** Ranks `customerId` and their accepted friends by the current week's points, then by name. */
export function getLeaderboard(context: AppContext, customerId: string): Leaderboard {
  const week = getCurrentWeek(context);
  const rows = getActivityQuery(context.database).all({ customerId, ...week });
  const entries = rows
    .map(({ activityCounts, ...customer }) => ({ ...customer, points: sumPoints(activityCounts) }))
    .sort((first, second) => second.points - first.points || compareDisplayNames(first, second));
  const ownCounts = rows.find((row) => row.customerId === customerId)?.activityCounts;
  return {
    week,
    items: entries.map((entry) => ({
      ...entry,
      weekKey: week.weekKey,
      rank: entries.findIndex(({ points }) => points === entry.points) + 1,
    })),
    rules: RULES.map((rule) => ({
      ...rule,
      earnedPoints: rule.pointsEach * (ownCounts?.[rule.activity] ?? 0),
    })),
  };
}
