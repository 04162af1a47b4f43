import type { AppContext } from '../../config/context.ts';
import type { QuizRow } from '../../models/quiz.model.ts';
import type { Quiz, QuizList } from '../../validators/quiz.validator.ts';
import type { QuizKind } from '../../validators/quizQuestion.validator.ts';
import { serializeProductSummary } from '../products/productSummary.service.ts';
import { MAX_PRIZE_ATTEMPT_COUNT } from './quizAttempt.service.ts';
import { ensureCurrentQuizzes } from './quizRotation.service.ts';
import { getCurrentWeek } from './week.service.ts';
import { findWeeklyPrizeProduct } from './weeklyPrize.service.ts';

const QUIZ_TEXT_BY_KIND: Record<QuizKind, Pick<Quiz, 'title' | 'description'>> = {
  prize: {
    title: 'Weekly prize quiz',
    description: 'Every answer is somewhere in the guide. The top scores go into the prize draw.',
  },
  meanings: {
    title: 'Crystal meanings',
    description: 'Old legends, modern lore and what each stone stands for.',
  },
  photo: {
    title: 'Name that crystal',
    description: 'One picture, one clue and four names. How good is your eye?',
  },
  realOrFake: {
    title: 'Real or fake',
    description: 'Spot the dye, the glass and the tall stories before you buy.',
  },
};

function serializeQuiz(context: AppContext, { id, weekKey, kind, questions }: QuizRow): Quiz {
  if (kind !== 'prize') return { id, kind, ...QUIZ_TEXT_BY_KIND[kind], questions };
  const product = findWeeklyPrizeProduct(context, weekKey);
  return {
    id,
    kind,
    ...QUIZ_TEXT_BY_KIND[kind],
    // Any other field, even crystalId, could reveal the answer.
    questions: questions.map(({ prompt, options }) => ({ prompt, options })),
    maxAttemptCount: MAX_PRIZE_ATTEMPT_COUNT,
    prizeProduct: product && serializeProductSummary(context, product),
  };
}

/** Lists the current week's quizzes. The result is the same for every caller. */
export function listQuizzes(context: AppContext): QuizList {
  return {
    week: getCurrentWeek(context),
    items: ensureCurrentQuizzes(context).map((quiz) => serializeQuiz(context, quiz)),
  };
}
