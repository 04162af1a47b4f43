import { and, desc, eq, isNotNull, lt, notInArray } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { prizeDraws, quizEntries, quizzes, type QuizRow } from '../../models/quiz.model.ts';
import { shuffleItems } from '../../utils/shuffleItems.ts';
import type { PrizeDraw } from '../../validators/quiz.validator.ts';
import { queueCustomerNotification } from '../notifications/notification.service.ts';
import { awardPrize, findPrize } from '../prizes/prize.service.ts';
import { serializePrize } from '../prizes/prizeList.service.ts';
import { findQuizEntry } from './quizAttempt.service.ts';
import { ensureCurrentQuizzes, formatQuizId, requireQuiz } from './quizRotation.service.ts';
import { getCurrentWeek } from './week.service.ts';
import { findWeeklyPrizeProduct } from './weeklyPrize.service.ts';

const getLatestDrawQuery = memoizeByDatabase((database) =>
  database.select().from(prizeDraws).orderBy(desc(prizeDraws.weekKey)).limit(1).prepare(),
);

/** Awards the prize of `weekKey`, notifies the winner and returns the id of the prize. */
function awardQuizPrize(context: AppContext, customerId: string, weekKey: string): string {
  const prize = awardPrize(context, {
    customerId,
    kind: 'quiz',
    productId: findWeeklyPrizeProduct(context, weekKey)?.id ?? null,
    idempotencyKey: `quiz:${weekKey}`,
  });
  queueCustomerNotification(context, customerId, {
    kind: 'prize',
    targetId: prize.id,
    title: 'You won the weekly prize quiz',
    body: 'Your prize is free with your next order, or ask us and we will post it at no cost.',
  });
  return prize.id;
}

function drawWinner(context: AppContext, weekKey: string): void {
  const quizId = formatQuizId(weekKey, 'prize');
  const entries = context.database
    .select({ customerId: quizEntries.customerId, score: quizEntries.bestScore })
    .from(quizEntries)
    .where(and(eq(quizEntries.quizId, quizId), isNotNull(quizEntries.bestScore)))
    .orderBy(desc(quizEntries.bestScore))
    .all();
  const topScore = entries[0]?.score ?? null;
  const [winner] = shuffleItems(entries.filter(({ score }) => score === topScore));
  const prizeId = winner ? awardQuizPrize(context, winner.customerId, weekKey) : null;
  const drawnAt = context.getNow().toISOString();
  context.database
    .insert(prizeDraws)
    .values({ weekKey, drawnAt, entrantCount: entries.length, topScore, prizeId })
    .run();
}

/** Draws every closed prize quiz that has no draw yet, however long ago it closed. */
export function runDuePrizeDraws(context: AppContext): void {
  const { database } = context;
  const drawnWeekKeys = database.select({ weekKey: prizeDraws.weekKey }).from(prizeDraws);
  const dueQuizzes = database
    .select({ weekKey: quizzes.weekKey })
    .from(quizzes)
    .where(
      and(
        eq(quizzes.kind, 'prize'),
        lt(quizzes.weekKey, getCurrentWeek(context).weekKey),
        notInArray(quizzes.weekKey, drawnWeekKeys),
      ),
    )
    .all();
  for (const { weekKey } of dueQuizzes)
    runTransaction(database, () => drawWinner(context, weekKey));
}

/** Replaces with null each question of `closedQuiz` that the open prize quiz asks again. */
function redactRepeatedQuestions(context: AppContext, closedQuiz: QuizRow): PrizeDraw['questions'] {
  const openQuiz = ensureCurrentQuizzes(context).find(({ kind }) => kind === 'prize');
  const openQuestionIds = new Set(openQuiz?.questions.map(({ id }) => id));
  return closedQuiz.questions.map((question) =>
    openQuestionIds.has(question.id) ? null : question,
  );
}

/**
 * Returns the newest draw with its answers. Older answers are never served, because their questions
 * return in rotation.
 */
export function findLatestPrizeDraw(
  context: AppContext,
  customerId: string | null,
): PrizeDraw | null {
  const row = getLatestDrawQuery(context.database).get();
  if (!row) return null;
  const { prizeId, ...draw } = row;
  const quiz = requireQuiz(context, formatQuizId(draw.weekKey, 'prize'));
  const entry = customerId === null ? undefined : findQuizEntry(context, customerId, quiz.id);
  const prize = prizeId === null ? undefined : findPrize(context, prizeId);
  return {
    ...draw,
    quizId: quiz.id,
    questions: redactRepeatedQuestions(context, quiz),
    bestAttempt: entry?.bestAttempt ?? null,
    prize: prize?.customerId === customerId ? serializePrize(context, prize) : null,
  };
}
