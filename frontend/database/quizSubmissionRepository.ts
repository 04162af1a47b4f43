import type { QuizSubmission } from '@/types/quiz';
import type { Transaction } from './Database';

const SETTING_NAME = 'quizSubmissions';

export async function readQuizSubmissions(transaction: Transaction): Promise<QuizSubmission[]> {
  const [row] = await transaction.getAllAsync<{ valueJson: string }>(
    'SELECT value_json AS valueJson FROM settings WHERE name = ?',
    [SETTING_NAME],
  );
  return row ? JSON.parse(row.valueJson) : [];
}

export async function writeQuizSubmissions(
  transaction: Transaction,
  submissions: QuizSubmission[],
): Promise<void> {
  await transaction.runAsync('REPLACE INTO settings (name, value_json) VALUES (?, ?)', [
    SETTING_NAME,
    JSON.stringify(submissions),
  ]);
}
