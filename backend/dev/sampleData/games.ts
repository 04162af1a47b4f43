import { subDays } from 'date-fns/subDays';
import { and, desc, lte } from 'drizzle-orm';
import type { AppContext } from '../../src/config/context.ts';
import { runTransaction } from '../../src/config/database.ts';
import { friendships } from '../../src/models/friend.model.ts';
import { products } from '../../src/models/product.model.ts';
import { syncDailyDraws } from '../../src/services/games/dailyDraw.service.ts';
import { submitQuizAttempt } from '../../src/services/games/quizAttempt.service.ts';
import { ensureCurrentQuizzes } from '../../src/services/games/quizRotation.service.ts';
import { isProductInStock } from '../../src/services/stock/stock.service.ts';
import { getCurrentWeek } from '../../src/services/games/week.service.ts';
import { setWeeklyPrize } from '../../src/services/games/weeklyPrize.service.ts';
import { formatShopDate, IN_SHOP_TIME_ZONE } from '../../src/utils/shopTime.ts';
import { TEST_CUSTOMERS } from '../testLogins.ts';
import { createPastContext } from './pastContext.ts';
import { seedSampleCustomer } from './sampleCustomer.ts';

const ROWAN_ID = TEST_CUSTOMERS.rowan.id;

/** Oldest first. */
const SAMPLE_DRAWS = [
  {
    crystalId: 'labradorite',
    questionId: 'daily-001',
    answer: 'The flash of blue, like a jay’s wing.',
  },
  { crystalId: 'citrine', questionId: 'daily-002', answer: 'Coffee with Maya on Saturday.' },
  {
    crystalId: 'moss-agate',
    questionId: 'daily-011',
    answer: 'On the allotment, early, before anyone else arrives.',
  },
  { crystalId: 'sodalite', questionId: 'daily-006', answer: '' },
  {
    crystalId: 'rose-quartz',
    questionId: 'daily-009',
    answer: 'My sister. She starts her new job next week.',
  },
  {
    crystalId: 'amethyst',
    questionId: 'daily-018',
    answer: 'Sea glass, in a jam jar that I still have.',
  },
];

const SAMPLE_FRIENDS = [
  { displayName: 'Maya', streakDayCount: 5, quizCount: 4, score: 9 },
  { displayName: 'Tomasz', streakDayCount: 2, quizCount: 2, score: 6 },
  { displayName: 'Priya', streakDayCount: 1, quizCount: 1, score: 2 },
];

/** Returns the customer id. */
function seedFriendAccount(context: AppContext, displayName: string): string {
  const id = `friend-${displayName.toLowerCase()}`;
  seedSampleCustomer(context, { id, email: `${id}@example.com`, displayName });
  return id;
}

/** Writes the rows directly, because a real request would queue a notification. */
function seedFriendship(
  context: AppContext,
  friendId: string,
  status: 'accepted' | 'incoming',
): void {
  context.database
    .insert(friendships)
    .values([
      { customerId: ROWAN_ID, friendId, status },
      {
        customerId: friendId,
        friendId: ROWAN_ID,
        status: status === 'incoming' ? 'outgoing' : status,
      },
    ])
    .run();
}

/** Syncs a draw on each of the last `dayCount` days, ending yesterday in the shop's time zone. */
function seedStreak(context: AppContext, customerId: string, dayCount: number): void {
  for (const [index, draw] of SAMPLE_DRAWS.slice(0, dayCount).entries()) {
    const drawTime = new Date(subDays(context.getNow(), dayCount - index, IN_SHOP_TIME_ZONE));
    const pastContext = createPastContext(context, drawTime);
    syncDailyDraws(pastContext, customerId, [{ ...draw, date: formatShopDate(drawTime) }]);
  }
}

function seedQuizAttempts(
  context: AppContext,
  customerId: string,
  { quizCount, score }: { quizCount: number; score: number },
): void {
  for (const quiz of ensureCurrentQuizzes(context).slice(0, quizCount)) {
    const optionIndexes = quiz.questions.map(({ correctOptionIndex, options }, index) =>
      index < score ? correctOptionIndex : (correctOptionIndex + 1) % options.length,
    );
    submitQuizAttempt(context, customerId, { quizId: quiz.id, optionIndexes });
  }
}

/** Offers the public product with the most stock, if there is one. */
function seedWeeklyPrize(context: AppContext): void {
  const isPublic = lte(products.publicFrom, context.getNow().toISOString());
  const product = context.database
    .select({ id: products.id })
    .from(products)
    .where(and(isPublic, isProductInStock))
    .orderBy(desc(products.stockOnHand))
    .get();
  if (!product) return;
  setWeeklyPrize(context, { weekKey: getCurrentWeek(context).weekKey, productId: product.id });
}

/** Requires the launch content and the test customers. Seed the shop first to get a weekly prize. */
export function seedGames(context: AppContext): void {
  runTransaction(context.database, () => {
    seedStreak(context, ROWAN_ID, SAMPLE_DRAWS.length);
    for (const friend of SAMPLE_FRIENDS) {
      const friendId = seedFriendAccount(context, friend.displayName);
      seedFriendship(context, friendId, 'accepted');
      seedStreak(context, friendId, friend.streakDayCount);
      seedQuizAttempts(context, friendId, friend);
    }
    seedFriendship(context, seedFriendAccount(context, 'Ffion'), 'incoming');
    seedWeeklyPrize(context);
  });
}
