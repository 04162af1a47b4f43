import type { CompletedChallenge, CrystalView, QuizResult } from '@/types/gameActivity';
import type { Transaction } from './Database';

export function readCrystalViews(transaction: Transaction): Promise<CrystalView[]> {
  return transaction.getAllAsync(
    'SELECT crystal_id AS crystalId, viewed_at AS viewedAt FROM crystal_views',
    [],
  );
}

export async function writeCrystalView(transaction: Transaction, view: CrystalView): Promise<void> {
  await transaction.runAsync('REPLACE INTO crystal_views (crystal_id, viewed_at) VALUES (?, ?)', [
    view.crystalId,
    view.viewedAt,
  ]);
}

export function readQuizResults(transaction: Transaction): Promise<QuizResult[]> {
  return transaction.getAllAsync(
    'SELECT quiz_id AS quizId, kind, score, total, finished_at AS finishedAt FROM quiz_results',
    [],
  );
}

export async function insertQuizResult(
  transaction: Transaction,
  result: QuizResult,
): Promise<void> {
  await transaction.runAsync(
    'INSERT INTO quiz_results (quiz_id, kind, score, total, finished_at) VALUES (?, ?, ?, ?, ?)',
    [result.quizId, result.kind, result.score, result.total, result.finishedAt],
  );
}

export function readCompletedChallenges(transaction: Transaction): Promise<CompletedChallenge[]> {
  return transaction.getAllAsync(
    `SELECT week_key AS weekKey, title, completed_at AS completedAt
     FROM completed_challenges ORDER BY week_key DESC`,
    [],
  );
}

/** Keeps the first completion of a week. */
export async function insertCompletedChallenge(
  transaction: Transaction,
  challenge: CompletedChallenge,
): Promise<void> {
  await transaction.runAsync(
    'INSERT OR IGNORE INTO completed_challenges (week_key, title, completed_at) VALUES (?, ?, ?)',
    [challenge.weekKey, challenge.title, challenge.completedAt],
  );
}
