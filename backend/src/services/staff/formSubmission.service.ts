import { subDays } from 'date-fns/subDays';
import { eq, lt } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { formSubmissions } from '../../models/formSubmission.model.ts';

const RETENTION_DAYS = 14;

/** Runs `task` in a transaction. A repeated `idempotencyKey` returns the first result instead. */
export function runSubmissionOnce<Result extends object>(
  { database, getNow }: AppContext,
  idempotencyKey: string,
  task: () => Result,
): Result {
  return runTransaction(database, () => {
    const hasKey = eq(formSubmissions.idempotencyKey, idempotencyKey);
    const previousSubmission = database.select().from(formSubmissions).where(hasKey).get();
    if (previousSubmission) return previousSubmission.result as Result;

    const result = task();
    const createdAt = getNow().toISOString();
    const retentionCutoff = subDays(createdAt, RETENTION_DAYS).toISOString();
    database.delete(formSubmissions).where(lt(formSubmissions.createdAt, retentionCutoff)).run();
    database.insert(formSubmissions).values({ idempotencyKey, result, createdAt }).run();
    return result;
  });
}
