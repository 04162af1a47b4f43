import { setTimeout as sleep } from 'node:timers/promises';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_ATTEMPT_COUNT = 3;
const DEFAULT_RETRY_DELAY_MS = 5000;
const RETRYABLE_STATUSES = [429, 503];

/** An expected failure of a Commons request. `message` is one line. */
export class CommonsError extends Error {}

interface CommonsClientOptions {
  apiUrl: string;
  /** An email address or URL at which Wikimedia can reach the operator. */
  contact?: string;
  /** Called when Commons asks for no requests before `resumeAt`. */
  onPause?: (resumeAt: Date) => void;
}

export interface CommonsClient {
  apiUrl: string;
  /** Resolves to the body of a successful GET, or rejects with a CommonsError. */
  fetchBody: (url: URL) => Promise<Buffer>;
}

/** Returns the epoch time in a Retry-After header, which holds either seconds or an HTTP date. */
function parseRetryTime(retryAfter: string): number {
  if (/^\d+$/.test(retryAfter)) return Date.now() + Number(retryAfter) * 1000;
  return Date.parse(retryAfter) || Date.now() + DEFAULT_RETRY_DELAY_MS;
}

async function sendRequest(
  url: URL,
  userAgent: string,
): Promise<{ response: Response; body: Buffer }> {
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': userAgent },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return { response, body: Buffer.from(await response.arrayBuffer()) };
  } catch (cause) {
    throw new CommonsError(`cannot reach ${url.host}; check the network connection`, { cause });
  }
}

/** Creates a client on which one Retry-After header delays every later request. */
export function createCommonsClient({
  apiUrl,
  contact,
  onPause,
}: CommonsClientOptions): CommonsClient {
  const userAgent = `FernstonePhotoImport/1.0 (${contact || 'crystal guide photo import'})`;
  let resumeTime = 0;

  async function fetchBody(url: URL): Promise<Buffer> {
    for (let attemptCount = 1; ; attemptCount += 1) {
      while (Date.now() < resumeTime) await sleep(resumeTime - Date.now());
      const { response, body } = await sendRequest(url, userAgent);
      if (response.ok) return body;

      const isRetryable = RETRYABLE_STATUSES.includes(response.status);
      if (isRetryable) {
        resumeTime = Math.max(
          resumeTime,
          parseRetryTime(response.headers.get('Retry-After') ?? ''),
        );
        onPause?.(new Date(resumeTime));
      }
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) {
        throw new CommonsError(`${url.host} responded with HTTP ${response.status}`);
      }
    }
  }

  return { apiUrl, fetchBody };
}
