import type { QuizSubmission } from '@/types/quiz';
import type { Transaction } from './Database';

interface QuizSubmissionRow extends Omit<QuizSubmission, 'optionIndexes' | 'isRejected'> {
  optionIndexesJson: string;
  isRejected: number;
}

export async function readQuizSubmissions(transaction: Transaction): Promise<QuizSubmission[]> {
  const rows = await transaction.getAllAsync<QuizSubmissionRow>(
    `SELECT quiz_id AS quizId, customer_id AS customerId, kind, closes_at AS closesAt,
       option_indexes_json AS optionIndexesJson, is_rejected AS isRejected
     FROM quiz_submissions`,
    [],
  );
  return rows.map(({ optionIndexesJson, ...row }) => ({
    ...row,
    optionIndexes: JSON.parse(optionIndexesJson),
    isRejected: row.isRejected === 1,
  }));
}

export async function replaceQuizSubmissions(
  transaction: Transaction,
  submissions: QuizSubmission[],
): Promise<void> {
  await transaction.runAsync('DELETE FROM quiz_submissions', []);
  for (const { quizId, customerId, kind, closesAt, optionIndexes, isRejected } of submissions) {
    await transaction.runAsync(
      `INSERT INTO quiz_submissions
         (quiz_id, customer_id, kind, closes_at, option_indexes_json, is_rejected)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [quizId, customerId, kind, closesAt, JSON.stringify(optionIndexes), Number(isRejected)],
    );
  }
}
