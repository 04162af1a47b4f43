import { and, eq, gt, isNull, like } from 'drizzle-orm';
import type { AppContext } from '../config/context.ts';
import { crystals } from '../models/crystal.model.ts';
import { quizQuestions, type QuizQuestionRow } from '../models/quizQuestion.model.ts';
import { ApiError } from '../utils/ApiError.ts';
import { readContentFile } from '../utils/contentFiles.ts';
import { splitSearchWords } from '../utils/searchText.ts';
import type { Page } from '../validators/common.validator.ts';
import {
  quizQuestionContentSchema,
  type QuizKind,
  type QuizQuestionContent,
} from '../validators/quizQuestion.validator.ts';

const PAGE_SIZE = 50;

export interface QuizQuestionFilter {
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
  const { database } = context;
  if (!database.select().from(crystals).where(eq(crystals.id, question.crystalId)).get()) {
    throw new ApiError(404, 'CRYSTAL_NOT_FOUND', 'Choose a crystal that is in the guide.');
  }
  const row = {
    ...buildQuestionRow(kind, question),
    staffEditedAt: context.getNow().toISOString(),
  };
  database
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
    .limit(PAGE_SIZE + 1)
    .all();
  const cursorRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE), nextCursor: cursorRow?.id ?? null };
}
