import { importDirectoryPhotos } from '../services/guide/directoryPhotoImport.service.ts';
import { readPhotoManifest } from '../services/guide/photoManifest.service.ts';
import type { Job } from './scheduler.ts';

export const photoImportJob: Job = {
  name: 'importDirectoryPhotos',
  intervalMs: null,
  async run(context, signal) {
    const photoDirectory = context.environment.PHOTO_DIRECTORY;
    if (!photoDirectory) return;
    await importDirectoryPhotos(context, { manifest: readPhotoManifest(), photoDirectory, signal });
  },
};
