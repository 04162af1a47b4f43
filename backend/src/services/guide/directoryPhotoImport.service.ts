import { access, readFile } from 'node:fs/promises';
import path from 'node:path';
import pMap from 'p-map';
import type { AppContext } from '../../config/context.ts';
import type { PhotoManifest } from '../../validators/photoManifest.validator.ts';
import { listPendingPhotos, storeImportedPhoto } from './photoManifest.service.ts';

// Leaves one of libuv's four threads free for requests.
const IMPORT_CONCURRENCY = 3;

interface DirectoryImportOptions {
  manifest: PhotoManifest;
  photoDirectory: string;
  signal: AbortSignal;
}

/** Imports each pending photo that has a local copy. A file that fails is logged and stays pending. */
export async function importDirectoryPhotos(
  context: AppContext,
  { manifest, photoDirectory, signal }: DirectoryImportOptions,
): Promise<void> {
  // A mistyped directory is one error, not one for each photo.
  await access(photoDirectory);
  await pMap(
    listPendingPhotos(context, manifest),
    async (photo) => {
      if (photo.file === null || signal.aborted) return;
      try {
        const source = await readFile(path.join(photoDirectory, photo.file));
        await storeImportedPhoto(context, photo, source);
      } catch (error) {
        context.logger.warn({ file: photo.file, reason: String(error) }, 'photo import failed');
      }
    },
    { concurrency: IMPORT_CONCURRENCY },
  );
}
