import type { AppContext } from '../../config/context.ts';
import { crystals } from '../../models/crystal.model.ts';
import type { Crystal, CrystalPhoto } from '../../validators/crystal.validator.ts';
import { listCrystalPhotos, serializeCrystalPhoto } from './crystalPhoto.service.ts';

const nameCollator = new Intl.Collator('en-GB');

function groupPhotosByCrystalId(context: AppContext): Map<string, CrystalPhoto[]> {
  const photosByCrystalId = new Map<string, CrystalPhoto[]>();
  for (const row of listCrystalPhotos(context)) {
    const photos = photosByCrystalId.get(row.crystalId) ?? [];
    photosByCrystalId.set(row.crystalId, [...photos, serializeCrystalPhoto(context, row)]);
  }
  return photosByCrystalId;
}

/** Returns every entry, A to Z, with its photos and without references to missing entries. */
export function listCrystals(context: AppContext): Crystal[] {
  const rows = context.database.select().from(crystals).all();
  const crystalIds = new Set(rows.map((row) => row.id));
  const photosByCrystalId = groupPhotosByCrystalId(context);
  return rows
    .map(({ id, content }) => ({
      ...content,
      similarCrystals: content.similarCrystals.filter(({ crystalId }) => crystalIds.has(crystalId)),
      photos: photosByCrystalId.get(id) ?? [],
    }))
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}
