import { eq, lte } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { fileDeletions } from '../../models/fileDeletion.model.ts';

export function queueFileDeletion(context: AppContext, storageKey: string, dueAt: Date): void {
  context.database.insert(fileDeletions).values({ storageKey, dueAt: dueAt.toISOString() }).run();
}

/** This preserves the file only if it is called before the deletion is due. */
export function dequeueFileDeletion(context: AppContext, storageKey: string): void {
  context.database.delete(fileDeletions).where(eq(fileDeletions.storageKey, storageKey)).run();
}

/** A deletion that fails stays queued for the next call. */
export async function deleteDueFiles(context: AppContext, signal?: AbortSignal): Promise<void> {
  const dueDeletions = context.database
    .select()
    .from(fileDeletions)
    .where(lte(fileDeletions.dueAt, context.getNow().toISOString()))
    .all();
  for (const { storageKey } of dueDeletions) {
    if (signal?.aborted) return;
    try {
      await context.mediaStorage.deleteFile(storageKey);
      dequeueFileDeletion(context, storageKey);
    } catch (error) {
      context.logger.error({ err: error, storageKey }, 'file deletion failed');
    }
  }
}
