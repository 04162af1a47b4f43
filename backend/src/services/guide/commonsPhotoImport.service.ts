import pMap from 'p-map';
import { ApiError } from '../../utils/ApiError.ts';
import { isOpenLicence, requiresAttribution } from '../../utils/photoLicences.ts';
import type { CommonsImageInfo } from '../../validators/commons.validator.ts';
import type { PhotoManifest } from '../../validators/photoManifest.validator.ts';
import { CommonsError, type CommonsClient } from './commonsClient.service.ts';
import {
  fetchImageInfos,
  getCommonsCredit,
  getCommonsTitle,
  isAllowedDownloadUrl,
  isCommonsPageUrl,
  MAX_TITLES_PER_QUERY,
} from './commonsImageInfo.service.ts';
import {
  listPendingPhotos,
  storeImportedPhoto,
  type PendingPhoto,
  type PhotoImportContext,
} from './photoManifest.service.ts';

const DOWNLOAD_CONCURRENCY = 2;

/** A skipped photo is unusable as Commons describes it. A failed one may succeed on another run. */
type ImportOutcome = { status: 'imported' } | { status: 'skipped' | 'failed'; reason: string };

export type PhotoImportResult = ImportOutcome & { photo: PendingPhoto };

interface CommonsImportOptions {
  manifest: PhotoManifest;
  client: CommonsClient;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

async function downloadPhoto(client: CommonsClient, imageInfo: CommonsImageInfo): Promise<Buffer> {
  if (!imageInfo.thumburl) throw new CommonsError('the response has no thumburl');
  const url = new URL(imageInfo.thumburl);
  if (!isAllowedDownloadUrl(url, client.apiUrl)) {
    throw new CommonsError(`thumburl ${url.href} is not an HTTPS URL under wikimedia.org`);
  }
  return client.fetchBody(url);
}

async function importPhoto(
  context: PhotoImportContext,
  client: CommonsClient,
  photo: PendingPhoto,
  imageInfo: CommonsImageInfo | undefined,
): Promise<ImportOutcome> {
  if (!imageInfo?.mime?.startsWith('image/')) {
    return { status: 'skipped', reason: 'Commons has no image with this title' };
  }
  const { author, licence } = getCommonsCredit(imageInfo);
  if (!isOpenLicence(licence)) {
    return { status: 'skipped', reason: `licence "${licence}" is not accepted` };
  }
  if (!author && requiresAttribution(licence)) {
    return { status: 'skipped', reason: `licence "${licence}" requires an author; none is stated` };
  }

  try {
    const creditedPhoto = { ...photo, author: author || 'Unknown author', licence };
    await storeImportedPhoto(context, creditedPhoto, await downloadPhoto(client, imageInfo));
    return { status: 'imported' };
  } catch (error) {
    // Any other error, such as a full disk, would repeat for every photo.
    if (!(error instanceof CommonsError || error instanceof ApiError)) throw error;
    return { status: 'failed', reason: error.message };
  }
}

/**
 * Downloads each pending photo whose source is Wikimedia Commons. Rejects with a CommonsError when
 * an imageinfo query fails; photos stored before then are kept.
 */
export async function importCommonsPhotos(
  context: PhotoImportContext,
  { manifest, client, onProgress }: CommonsImportOptions,
): Promise<PhotoImportResult[]> {
  const photos = listPendingPhotos(context, manifest).filter((photo) =>
    isCommonsPageUrl(photo.sourceUrl),
  );
  const results: PhotoImportResult[] = [];

  for (let offset = 0; offset < photos.length; offset += MAX_TITLES_PER_QUERY) {
    const batch = photos.slice(offset, offset + MAX_TITLES_PER_QUERY);
    const titles = batch.map((photo) => getCommonsTitle(photo.sourceUrl));
    const imageInfos = await fetchImageInfos(client, titles);
    await pMap(
      batch,
      async (photo, index) => {
        const outcome = await importPhoto(context, client, photo, imageInfos[index]);
        results.push({ ...outcome, photo });
        onProgress?.(results.length, photos.length);
      },
      { concurrency: DOWNLOAD_CONCURRENCY },
    );
  }
  return results;
}
