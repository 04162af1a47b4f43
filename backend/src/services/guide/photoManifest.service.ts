import { sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { crystals } from '../../models/crystal.model.ts';
import { crystalPhotos } from '../../models/crystalPhoto.model.ts';
import { readContentFile } from '../../utils/contentFiles.ts';
import {
  photoManifestSchema,
  type ManifestPhoto,
  type PhotoManifest,
} from '../../validators/photoManifest.validator.ts';
import type { PhotoCredit } from './crystalPhoto.service.ts';
import { storePublicImage } from '../media/publicImage.service.ts';

/** Sorts a crystal that has no entry after every popularity tier. */
const UNKNOWN_POPULARITY_TIER = Number.MAX_SAFE_INTEGER;

/** The part of the context that an import needs. The command-line import has no secrets. */
export type PhotoImportContext = Pick<AppContext, 'database' | 'mediaStorage'>;

export type PendingPhoto = ManifestPhoto & { crystalId: string; sortIndex: number };

export function readPhotoManifest(): PhotoManifest {
  return readContentFile('photos.json', photoManifestSchema);
}

function getPopularityTiers(context: PhotoImportContext): Map<string, number> {
  const rows = context.database
    .select({ id: crystals.id, tier: sql<number>`${crystals.content} ->> 'popularityTier'` })
    .from(crystals)
    .all();
  return new Map(rows.map(({ id, tier }) => [id, tier]));
}

/**
 * Returns the photos of `manifest` that have never been imported. Every first photo precedes any
 * second photo, and popular crystals come first within each index.
 */
export function listPendingPhotos(
  context: PhotoImportContext,
  manifest: PhotoManifest,
): PendingPhoto[] {
  const rows = context.database.select().from(crystalPhotos).all();
  const importedKeys = new Set(rows.map((row) => `${row.crystalId} ${row.manifestSourceUrl}`));
  const tiersByCrystalId = getPopularityTiers(context);
  const getTier = (photo: PendingPhoto): number =>
    tiersByCrystalId.get(photo.crystalId) ?? UNKNOWN_POPULARITY_TIER;

  return Object.entries(manifest)
    .flatMap(([crystalId, photos]) =>
      photos.map((photo, sortIndex) => ({ ...photo, crystalId, sortIndex })),
    )
    .filter((photo) => !importedKeys.has(`${photo.crystalId} ${photo.sourceUrl}`))
    .sort(
      (first, second) => first.sortIndex - second.sortIndex || getTier(first) - getTier(second),
    );
}

/** Writes the files before the row, so an interrupted import never leaves a broken photo. */
export async function storeImportedPhoto(
  context: PhotoImportContext,
  photo: PendingPhoto & PhotoCredit,
  source: Buffer,
): Promise<void> {
  const { file, ...columns } = photo;
  const imageId = await storePublicImage(context, source);
  context.database
    .insert(crystalPhotos)
    .values({ ...columns, imageId, manifestSourceUrl: photo.sourceUrl })
    // The server and the command line may import the same photo at the same time.
    .onConflictDoNothing()
    .run();
}
