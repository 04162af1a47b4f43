/** Accepts `serverUrl` with or without a trailing slash or the `/api/v1` path. */
export function createApiBaseUrl(serverUrl: string | undefined): string {
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; expected the server origin');
  return `${serverUrl.replace(/(\/api\/v1)?\/*$/, '')}/api/v1`;
}
