import { z } from 'zod';
import {
  handleFindMissingBackupPhotos,
  handleGetBackup,
  handleGetBackupPhoto,
  handleGetBackupSummary,
  handleMergeBackup,
  handleUploadBackupPhoto,
} from '../controllers/backup.controller.ts';
import { parsePhotoUpload } from '../middleware/upload.middleware.ts';
import {
  backupChangesSchema,
  backupMergeResultSchema,
  backupPageQuerySchema,
  backupPageSchema,
  backupSummarySchema,
} from '../validators/backup.validator.ts';
import {
  backupPhotoSchema,
  photoIdListSchema,
  photoUploadQuerySchema,
} from '../validators/backupPhoto.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const backupRoutes = [
  defineRoute({
    method: 'get',
    path: '/backup',
    operationId: 'getBackup',
    summary: 'Returns a page of the backup, with tombstones. The wishlist is on the first page.',
    access: 'customer',
    query: backupPageQuerySchema,
    response: backupPageSchema,
    controller: handleGetBackup,
  }),
  defineRoute({
    method: 'get',
    path: '/backup/summary',
    operationId: 'getBackupSummary',
    summary: 'Returns the time of the last backup and the ids that it holds, without tombstones.',
    access: 'customer',
    response: backupSummarySchema,
    controller: handleGetBackupSummary,
  }),
  defineRoute({
    method: 'put',
    path: '/backup/collection',
    operationId: 'mergeBackup',
    summary: 'Merges a batch of changes atomically and returns their merged versions.',
    access: 'customer',
    body: backupChangesSchema,
    bodyLimit: '10mb',
    response: backupMergeResultSchema,
    controller: handleMergeBackup,
  }),
  defineRoute({
    method: 'post',
    path: '/backup/photos/missing',
    operationId: 'findMissingBackupPhotos',
    summary: 'Returns the given photo ids that need an upload.',
    access: 'customer',
    body: photoIdListSchema,
    response: photoIdListSchema,
    controller: handleFindMissingBackupPhotos,
  }),
  defineRoute({
    method: 'post',
    path: '/backup/photos',
    operationId: 'uploadBackupPhoto',
    summary: 'Stores a photo without its metadata. Its id is the SHA-256 digest of the upload.',
    access: 'customer',
    createMiddleware: () => [parsePhotoUpload],
    query: photoUploadQuerySchema,
    response: backupPhotoSchema,
    openApi: {
      requestBody: {
        required: true,
        content: { 'multipart/form-data': { schema: z.object({ photo: z.file() }) } },
      },
    },
    controller: handleUploadBackupPhoto,
  }),
  defineRoute({
    method: 'get',
    path: '/backup/photos/:id',
    operationId: 'getBackupPhoto',
    summary: 'Returns one of the caller’s photos.',
    access: 'customer',
    params: backupPhotoSchema,
    openApi: {
      responses: {
        200: { description: 'Success', content: { 'image/jpeg': { schema: z.file() } } },
      },
    },
    controller: handleGetBackupPhoto,
  }),
];
