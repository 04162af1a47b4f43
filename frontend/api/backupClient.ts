import type { AxiosInstance, AxiosResponseTransformer } from 'axios';
import { splitIntoBatches } from '@/utils/batches';
import type {
  BackupChanges,
  BackupMergeResult,
  BackupPage,
  BackupSummary,
} from './generated/endpoints';
import {
  zFindMissingBackupPhotosResponse,
  zGetBackupResponse,
  zGetBackupSummaryResponse,
  zMergeBackupResponse,
  zUploadBackupPhotoResponse,
} from './generated/validators/zod.gen';

/** For a photo or a batch of items, either of which can be a megabyte on a weak signal. */
export const TRANSFER_TIMEOUT_MS = 120_000;
const MAX_QUERIED_PHOTO_COUNT = 1000;

export interface BackupClient {
  getSummary(): Promise<BackupSummary>;
  getPage(cursor: string | null): Promise<BackupPage>;
  mergeChanges(changes: BackupChanges): Promise<BackupMergeResult>;
  findMissingPhotoIds(photoIds: string[]): Promise<string[]>;
  uploadPhoto(photoId: string, uploadPart: Blob): Promise<void>;
  downloadPhoto(photoId: string): Promise<Uint8Array<ArrayBuffer>>;
}

/** An error body arrives as bytes too, and the token refresh needs to read it. */
const parseJsonBytes: AxiosResponseTransformer = (body, headers) =>
  String(headers['content-type']).startsWith('application/json')
    ? JSON.parse(new TextDecoder().decode(body))
    : body;

/**
 * Returns the requests of one backup or restore, all of which `signal` cancels.
 * They bypass RTK Query, which would cache each page and has one timeout for every request.
 */
export function createBackupClient(httpClient: AxiosInstance, signal: AbortSignal): BackupClient {
  const transferConfig = { signal, timeout: TRANSFER_TIMEOUT_MS };

  return {
    async getSummary() {
      const response = await httpClient.get('/backup/summary', { signal });
      return zGetBackupSummaryResponse.parse(response.data);
    },
    async getPage(cursor) {
      const response = await httpClient.get('/backup', { ...transferConfig, params: { cursor } });
      return zGetBackupResponse.parse(response.data);
    },
    async mergeChanges(changes) {
      const response = await httpClient.put('/backup/collection', changes, transferConfig);
      return zMergeBackupResponse.parse(response.data);
    },
    async findMissingPhotoIds(queriedIds) {
      const missingIds = [];
      for (const photoIds of splitIntoBatches(queriedIds, MAX_QUERIED_PHOTO_COUNT)) {
        const response = await httpClient.post('/backup/photos/missing', { photoIds }, { signal });
        missingIds.push(...zFindMissingBackupPhotosResponse.parse(response.data).photoIds);
      }
      return missingIds;
    },
    async uploadPhoto(photoId, uploadPart) {
      const body = new FormData();
      body.append('photo', uploadPart);
      // The server re-encodes photos, so a restored file's digest is no longer its id.
      const params = { originalId: photoId };
      const response = await httpClient.postForm('/backup/photos', body, {
        ...transferConfig,
        params,
      });
      zUploadBackupPhotoResponse.parse(response.data);
    },
    async downloadPhoto(photoId) {
      const { data, headers } = await httpClient.get<ArrayBuffer>(`/backup/photos/${photoId}`, {
        ...transferConfig,
        responseType: 'arraybuffer',
        transformResponse: parseJsonBytes,
      });
      // A captive portal answers 200 with its own page, which must not be stored as the photo.
      if (headers['content-type'] !== 'image/jpeg') {
        throw new Error(`photo "${photoId}" has content type "${headers['content-type']}"`);
      }
      return new Uint8Array(data);
    },
  };
}
