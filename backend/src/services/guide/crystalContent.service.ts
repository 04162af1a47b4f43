import { readdirSync } from 'node:fs';
import path from 'node:path';
import { isNull } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { CONTENT_DIRECTORY } from '../../config/paths.ts';
import { crystals } from '../../models/crystal.model.ts';
import { readContentFile } from '../../utils/contentFiles.ts';
import { crystalContentSchema, type CrystalContent } from '../../validators/crystal.validator.ts';

export function readCrystalFiles(): CrystalContent[] {
  return readdirSync(path.join(CONTENT_DIRECTORY, 'crystals'))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readContentFile(`crystals/${fileName}`, crystalContentSchema));
}

/** Inserts or updates each of `entries`, except those that staff have edited. */
export function loadCrystalContent(
  context: Pick<AppContext, 'database'>,
  entries: CrystalContent[],
): void {
  for (const content of entries) {
    context.database
      .insert(crystals)
      .values({ id: content.id, content })
      .onConflictDoUpdate({
        target: crystals.id,
        set: { content },
        setWhere: isNull(crystals.staffEditedAt),
      })
      .run();
  }
}
