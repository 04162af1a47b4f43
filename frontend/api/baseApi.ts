import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';
import { convertToApiError, type ApiError } from './apiError';
import { getResponseSchema } from './responseSchemas';

const CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
}

/** Sends the request and validates the response. An endpoint's name must be its operationId. */
const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method, body, params },
  { endpoint, extra, signal },
) => {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  const responseSchema = getResponseSchema(endpoint);
  try {
    const response = await httpClient.request({ url, method, data: body, params, signal });
    const responseBody = response.status === 204 ? undefined : response.data;
    return { data: responseSchema.parse(responseBody) ?? null };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};

/** Cached data renders at once and revalidates on mount, foreground and reconnection. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
