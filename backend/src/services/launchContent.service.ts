import type { AppContext } from '../config/context.ts';
import { runTransaction } from '../config/database.ts';
import { loadCrystalContent, readCrystalFiles } from './crystalContent.service.ts';

/** Copies `content/` into the database. Rows that staff have edited are left unchanged. */
export function loadLaunchContent(context: AppContext): void {
  runTransaction(context.database, () => {
    loadCrystalContent(context, readCrystalFiles());
  });
}
