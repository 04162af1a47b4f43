import type { Response } from 'express';
import { getBackupPage, getBackupSummary, mergeBackup } from '../services/backup/backup.service.ts';
import { findMissingPhotoIds, readBackupPhoto } from '../services/backup/backupPhoto.service.ts';
import { storeBackupPhoto } from '../services/backup/backupPhotoUpload.service.ts';
import type {
  BackupChanges,
  BackupMergeResult,
  BackupPage,
  BackupPageQuery,
  BackupSummary,
} from '../validators/backup.validator.ts';
import type {
  BackupPhoto,
  PhotoIdList,
  PhotoUploadQuery,
} from '../validators/backupPhoto.validator.ts';
import type { CustomerRequest } from './request.ts';

export function handleGetBackup({
  context,
  customerId,
  query,
}: CustomerRequest<{ query: BackupPageQuery }>): BackupPage {
  return getBackupPage(context, customerId, query.cursor);
}

export function handleGetBackupSummary({ context, customerId }: CustomerRequest): BackupSummary {
  return getBackupSummary(context, customerId);
}

export function handleMergeBackup({
  context,
  customerId,
  body,
}: CustomerRequest<{ body: BackupChanges }>): BackupMergeResult {
  return mergeBackup(context, customerId, body);
}

export function handleFindMissingBackupPhotos({
  context,
  customerId,
  body,
}: CustomerRequest<{ body: PhotoIdList }>): PhotoIdList {
  return { photoIds: findMissingPhotoIds(context, customerId, body.photoIds) };
}

export async function handleUploadBackupPhoto({
  context,
  customerId,
  query,
  request,
}: CustomerRequest<{ query: PhotoUploadQuery }>): Promise<BackupPhoto> {
  return {
    id: await storeBackupPhoto(context, customerId, request.file!.buffer, query.originalId),
  };
}

export async function handleGetBackupPhoto({
  context,
  customerId,
  params,
  response,
}: CustomerRequest<{ params: BackupPhoto }>): Promise<Response> {
  const content = await readBackupPhoto(context, customerId, params.id);
  return response.type('jpeg').send(content);
}
