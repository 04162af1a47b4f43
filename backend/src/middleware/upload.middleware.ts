import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';
import { ApiError } from '../utils/ApiError.ts';

const MAX_PHOTO_MEGABYTES = 10;
const MAX_PHOTO_BYTE_COUNT = MAX_PHOTO_MEGABYTES * 1024 ** 2;
const MULTIPART_OVERHEAD_BYTE_COUNT = 16 * 1024;

const parseMultipartBody = multer({
  limits: { fileSize: MAX_PHOTO_BYTE_COUNT, files: 1, fields: 0 },
}).single('photo');

function createSizeError(): ApiError {
  return new ApiError(413, 'IMAGE_TOO_LARGE', `Photos can be up to ${MAX_PHOTO_MEGABYTES} MB.`);
}

function convertUploadError(error: unknown): ApiError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') return createSizeError();
  const cause = error instanceof Error ? error.message : 'No file received';
  return new ApiError(
    400,
    'INVALID_REQUEST',
    `body must be multipart/form-data with one file in field "photo": ${cause}`,
  );
}

/** Reads the required multipart field `photo` into `request.file`. */
export const parsePhotoUpload: RequestHandler = (request, response, next) => {
  // multer reads a whole oversized body before it reports the limit.
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > MAX_PHOTO_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT) throw createSizeError();
  parseMultipartBody(request, response, (error: unknown) => {
    next(error || !request.file ? convertUploadError(error) : undefined);
  });
};
