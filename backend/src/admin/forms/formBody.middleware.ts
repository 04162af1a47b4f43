import express, { type RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../../utils/ApiError.ts';

const MAX_UPLOAD_MEGABYTES = 100;
const MAX_UPLOAD_BYTE_COUNT = MAX_UPLOAD_MEGABYTES * 1024 ** 2;
// Large enough for a form that carries a previewed CSV file in a hidden field.
const MAX_TEXT_BYTE_COUNT = 20 * 1024 ** 2;
const MAX_FIELD_COUNT = 1000;

// Limits on single files are in `createFilesField`, where a refusal can keep what was typed.
const parseMultipartFields = multer({
  limits: { fieldSize: MAX_TEXT_BYTE_COUNT, parts: MAX_FIELD_COUNT, fieldNestingDepth: 0 },
  defParamCharset: 'utf8',
}).any();

const parseMultipartBody: RequestHandler = (request, response, next) => {
  if (!request.is('multipart')) return next();
  if (Number(request.headers['content-length'] ?? Infinity) > MAX_UPLOAD_BYTE_COUNT) {
    const message = `Send up to ${MAX_UPLOAD_MEGABYTES} MB at a time. Go back and choose fewer files.`;
    throw new ApiError(413, 'UPLOAD_TOO_LARGE', message);
  }
  parseMultipartFields(request, response, (error: unknown) => {
    next(
      error && new ApiError(400, 'INVALID_UPLOAD', 'That upload failed. Go back and try again.'),
    );
  });
};

const normalizeBody: RequestHandler = (request, _response, next) => {
  request.body = { ...request.body };
  for (const [name, value] of Object.entries(request.body)) {
    // Browsers submit each line break as CRLF, which would count twice towards a length limit.
    if (typeof value === 'string') request.body[name] = value.replaceAll('\r\n', '\n');
  }
  const files = (request.files ?? []) as Express.Multer.File[];
  for (const { fieldname } of files) {
    request.body[fieldname] = files.filter((file) => file.fieldname === fieldname);
  }
  next();
};

/**
 * Reads either form encoding into `request.body`, where a file field is an array of files. It runs
 * before the CSRF check, because the token is one of the fields.
 */
export const parseFormBody: RequestHandler[] = [
  express.urlencoded({ limit: MAX_TEXT_BYTE_COUNT, parameterLimit: MAX_FIELD_COUNT }),
  parseMultipartBody,
  normalizeBody,
];
