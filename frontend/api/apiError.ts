import { isAxiosError } from 'axios';
import { zErrorBody } from './generated/validators/zod.gen';

export interface ApiError {
  /** Null when the API itself gave no usable response. */
  status: number | null;
  code: string;
  /** Written for the user. */
  message: string;
}

export const UNREACHABLE_ERROR: ApiError = {
  status: null,
  code: 'SERVER_UNREACHABLE',
  message: 'We can’t reach the shop. Check your connection and try again.',
};

export const UNEXPECTED_ERROR: ApiError = {
  status: null,
  code: 'UNEXPECTED_ERROR',
  message: 'Something went wrong. Please try again.',
};

function isApiError(error: unknown): error is ApiError {
  return !(error instanceof Error) && zErrorBody.safeParse(error).success;
}

/** Normalises anything that a request or an RTK Query result can produce. */
export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return isApiError(error) ? error : UNEXPECTED_ERROR;
  // An error response without our body came from a proxy or captive portal, not from the API.
  const body = zErrorBody.safeParse(error.response?.data);
  return error.response && body.success
    ? { status: error.response.status, ...body.data }
    : UNREACHABLE_ERROR;
}
