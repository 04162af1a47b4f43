import type { DailyDraw } from '../validators/dailyDraw.validator.ts';

type DrawAnswer = Pick<DailyDraw, 'questionId' | 'answer' | 'answeredAt'>;

function includesParagraphs(text: string, paragraphs: string): boolean {
  return `\n\n${text}\n\n`.includes(`\n\n${paragraphs}\n\n`);
}

/**
 * Returns the answer to store for one date. Answers to different questions were written
 * independently, so both texts are kept. Otherwise one is an edit of the other, and the newer wins.
 */
export function mergeAnswers(stored: DrawAnswer, uploaded: DrawAnswer): DrawAnswer {
  if (uploaded.answeredAt === null) return stored;
  if (stored.answer !== '' && stored.questionId !== uploaded.questionId) {
    const isIncluded = uploaded.answer === '' || includesParagraphs(stored.answer, uploaded.answer);
    return isIncluded ? stored : { ...stored, answer: `${stored.answer}\n\n${uploaded.answer}` };
  }
  return uploaded.answeredAt >= (stored.answeredAt ?? '') ? uploaded : stored;
}
