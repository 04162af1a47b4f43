import { and, eq, ne, or } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { dailyDraws } from '../../models/dailyDraw.model.ts';
import { friendships } from '../../models/friend.model.ts';
import { quizEntries } from '../../models/quiz.model.ts';
import { formatQuizId } from './quizRotation.service.ts';
import { getCurrentWeek } from './week.service.ts';

/**
 * Erases the customer's draws, scores, friends and requests. What enforces a rule stays: streak
 * milestones, the attempt count of the open prize quiz, blocks and name reports.
 */
export function deleteCustomerGameData(context: AppContext, customerId: string): void {
  const { database } = context;
  const openQuizId = formatQuizId(getCurrentWeek(context).weekKey, 'prize');
  const isOwnEntry = eq(quizEntries.customerId, customerId);
  runTransaction(database, () => {
    database.delete(dailyDraws).where(eq(dailyDraws.customerId, customerId)).run();
    database
      .delete(quizEntries)
      .where(and(isOwnEntry, ne(quizEntries.quizId, openQuizId)))
      .run();
    database
      .update(quizEntries)
      .set({ bestScore: null, bestAttempt: null, latestAttempt: null })
      .where(isOwnEntry)
      .run();
    database
      .delete(friendships)
      .where(or(eq(friendships.customerId, customerId), eq(friendships.friendId, customerId)))
      .run();
  });
}
