import type { PrizeQuiz, ShopWeek } from '@/api/generated/endpoints';
import { formatAttemptCount, formatClosingTime } from './quiz';

interface PrizeQuizRule {
  title: string;
  text: string;
}

/** `quiz` and `week` are undefined unless the device has the open week's prize quiz. */
export function listPrizeQuizRules(
  quiz: PrizeQuiz | undefined,
  week: ShopWeek | undefined,
): PrizeQuizRule[] {
  const prizeText = quiz?.prizeProduct
    ? `This week’s prize is ${quiz.prizeProduct.title}. If it has sold out by the draw, we’ll choose another piece.`
    : 'The prize is a piece from the shop, which we choose.';
  const attemptText = quiz ? formatAttemptCount(quiz.maxAttemptCount) : 'a limited number of tries';

  return [
    {
      title: 'The prize',
      text: `${prizeText} It’s free with your next order, or you can ask us to post it at no cost.`,
    },
    {
      title: 'How to enter',
      text: 'Entry is free, and there’s nothing to buy. Sign in and finish the quiz.',
    },
    {
      title: 'Your tries',
      text: `You have ${attemptText} each week, and your best score counts. Each try shows your score, but not which answers were right.`,
    },
    {
      title: 'Closing time',
      text: `Your answers must reach us before ${formatClosingTime(week)}. We show the right answers after the draw.`,
    },
    {
      title: 'The winner and ties',
      text: 'One winner is drawn at random from everyone with the top score. We tell the winner in the app, and don’t show their name to anyone else.',
    },
    {
      title: 'Apple and Google',
      text: 'Apple and Google do not sponsor this quiz and are not involved in it in any way.',
    },
  ];
}
