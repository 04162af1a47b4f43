import { create, type AxiosInstance } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export function createHttpClient(apiBaseUrl: string): AxiosInstance {
  return create({ baseURL: apiBaseUrl, timeout: REQUEST_TIMEOUT_MS });
}
