import type { PrizeDraw, QuizAttemptResult, QuizEntry, ShopWeek } from '@/api/generated/endpoints';
import type { QuizResult } from '@/types/gameActivity';
import type { QuizScore } from '@/types/quiz';
import { formatCount } from './counts';
import { formatWeekdayDate } from './dateFormatting';
import { parseLocalDate } from './localDate';

/** A null question is withheld, and counts towards neither `score` nor `total`. */
export function scoreAnswers(
  questions: PrizeDraw['questions'],
  optionIndexes: number[],
): QuizScore {
  const correctQuestions = questions.filter(
    (question, index) => question !== null && question.correctOptionIndex === optionIndexes[index],
  );
  return { score: correctQuestions.length, total: questions.filter(Boolean).length };
}

/** Returns the best score on this device or in `entry`, or null if `quizId` has none. */
export function getBestScore(
  quizId: string,
  results: QuizResult[],
  entry: QuizEntry | undefined,
): number | null {
  const attempts = [...results.filter((result) => result.quizId === quizId), entry?.bestAttempt];
  const scores = attempts.flatMap((attempt) => attempt?.score ?? []);
  return scores.length > 0 ? Math.max(...scores) : null;
}

export function formatScore({ score, total }: QuizScore): string {
  return `${score} of ${total}`;
}

export function getScoreHeadline({ score, total }: QuizScore): string {
  if (score === total) return 'Flawless';
  if (score / total >= 0.8) return 'Brilliant';
  return score / total >= 0.5 ? 'Nicely polished' : 'A diamond in the rough';
}

export function formatAttemptCount(attemptCount: number): string {
  return formatCount(attemptCount, 'try', 'tries');
}

/** "midnight at the end of Sunday 10 January, UK time" */
export function formatClosingTime(week: ShopWeek | undefined): string {
  const closingDay = week ? formatWeekdayDate(parseLocalDate(week.lastDate)) : 'Sunday';
  return `midnight at the end of ${closingDay}, UK time`;
}

export function describePrizeAttempt(result: QuizAttemptResult): string {
  const { bestScore, total, remainingAttemptCount } = result;
  if (bestScore === total) return 'Full marks put you in the draw. Good luck!';
  const remainingAttemptsText = remainingAttemptCount
    ? `You have ${formatAttemptCount(remainingAttemptCount)} left.`
    : 'That was your last try this week.';
  return `You’re entered with your best score, ${formatScore({ score: bestScore, total })}. ${remainingAttemptsText}`;
}

export function describePrizeDraw(draw: PrizeDraw, hasUnsentAnswers: boolean): string {
  if (draw.prize) return 'Your name came out of the draw. Congratulations!';
  if (draw.bestAttempt) {
    return draw.bestAttempt.score === draw.topScore
      ? 'You matched the top score, but another name came out of the draw.'
      : 'Not this time. There’s a new prize to play for this week.';
  }
  if (hasUnsentAnswers) return 'Your answers weren’t entered in the draw, but here’s how you did.';
  return draw.entrantCount === 0
    ? 'Nobody entered, so there was no winner.'
    : 'The winner has been told. How many would you have known?';
}
