import { and, eq, gt, isNull, like } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { quizQuestions, type QuizQuestionRow } from '../../models/quizQuestion.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { readContentFile } from '../../utils/contentFiles.ts';
import { createPageLimit, slicePage } from '../../utils/pagination.ts';
import { splitSearchWords } from '../../utils/searchText.ts';
import type { Page } from '../../validators/common.validator.ts';
import {
  quizQuestionContentSchema,
  type QuizKind,
  type QuizQuestionContent,
} from '../../validators/quizQuestion.validator.ts';
import { findCrystal } from '../guide/crystalStaff.service.ts';

const PAGE_SIZE = 50;

interface QuizQuestionFilter {
  kind?: QuizKind;
  search?: string;
  cursor?: string;
}

function buildQuestionRow(
  kind: QuizKind,
  question: QuizQuestionContent,
): typeof quizQuestions.$inferInsert {
  const words = splitSearchWords(
    `${question.prompt} ${question.correctOption} ${question.crystalId}`,
  );
  return { ...question, kind, searchText: words.join(' ') };
}

export function readQuizQuestionFile(kind: QuizKind): QuizQuestionContent[] {
  return readContentFile(`games/quizzes/${kind}.json`, quizQuestionContentSchema.array());
}

/** Inserts or updates each of `questions`, except those that staff have edited. */
export function loadQuizQuestions(
  context: AppContext,
  kind: QuizKind,
  questions: QuizQuestionContent[],
): void {
  const isUnedited = isNull(quizQuestions.staffEditedAt);
  for (const question of questions) {
    const row = buildQuestionRow(kind, question);
    context.database
      .insert(quizQuestions)
      .values(row)
      .onConflictDoUpdate({ target: quizQuestions.id, set: row, setWhere: isUnedited })
      .run();
  }
}

/** Stores a staff edit, or adds `question` if its id is new. A quiz that has begun is unaffected. */
export function saveQuizQuestion(
  context: AppContext,
  kind: QuizKind,
  question: QuizQuestionContent,
): void {
  if (!findCrystal(context, question.crystalId)) {
    throw new ApiError(404, 'CRYSTAL_NOT_FOUND', 'Choose a crystal that is in the guide.');
  }
  const row = {
    ...buildQuestionRow(kind, question),
    staffEditedAt: context.getNow().toISOString(),
  };
  context.database
    .insert(quizQuestions)
    .values(row)
    .onConflictDoUpdate({ target: quizQuestions.id, set: row })
    .run();
}

export function findQuizQuestion(
  context: AppContext,
  questionId: string,
): QuizQuestionRow | undefined {
  return context.database
    .select()
    .from(quizQuestions)
    .where(eq(quizQuestions.id, questionId))
    .get();
}

/** Lists the bank, answers included, for staff. */
export function listQuizQuestions(
  context: AppContext,
  { kind, search = '', cursor = '' }: QuizQuestionFilter = {},
): Page<QuizQuestionRow> {
  const rows = context.database
    .select()
    .from(quizQuestions)
    .where(
      and(
        gt(quizQuestions.id, cursor),
        kind && eq(quizQuestions.kind, kind),
        ...splitSearchWords(search).map((word) => like(quizQuestions.searchText, `%${word}%`)),
      ),
    )
    .orderBy(quizQuestions.id)
    .limit(createPageLimit(PAGE_SIZE))
    .all();
  return slicePage(rows, PAGE_SIZE, (row) => row.id);
}
