import { expect, it, vi } from 'vitest';
import { createCommonsClient } from '../../src/services/guide/commonsClient.service.ts';
import { startCommonsMock } from './support/commonsMock.ts';

/** Returns middleware that responds with `status` until one second after its first request. */
function createRateLimiter(status, formatRetryAfter) {
  let resumeTime;
  return (_request, response, next) => {
    resumeTime ??= Date.now() + 1000;
    if (Date.now() >= resumeTime) return next();
    response.status(status).set('Retry-After', formatRetryAfter(resumeTime)).end();
  };
}

const formatHttpDate = (time) => new Date(Math.ceil(time / 1000) * 1000).toUTCString();

async function startDownloadClient(interceptDownload, clientOptions = {}) {
  const mock = await startCommonsMock({ interceptDownload });
  const client = createCommonsClient({ apiUrl: mock.apiUrl, ...clientOptions });
  return { mock, downloadImage: () => client.fetchBody(new URL('/thumbnails/a', mock.origin)) };
}

it('names the app and the contact in its User-Agent', async () => {
  const { mock, downloadImage } = await startDownloadClient([], { contact: 'shop@example.com' });

  await downloadImage();

  expect(mock.downloads[0].userAgent).toBe('FernstonePhotoImport/1.0 (shop@example.com)');
});

it.each([
  [429, 'seconds', () => '1'],
  [503, 'an HTTP date', formatHttpDate],
])('retries a %i after Retry-After in %s', async (status, _format, formatRetryAfter) => {
  const { mock, downloadImage } = await startDownloadClient(
    createRateLimiter(status, formatRetryAfter),
  );

  await downloadImage();

  expect(mock.downloads).toHaveLength(2);
});

it('applies one Retry-After to its other requests', async () => {
  const onPause = vi.fn();
  const rateLimiter = createRateLimiter(429, () => '1');
  const { downloadImage } = await startDownloadClient(rateLimiter, { onPause });
  const firstDownload = downloadImage();
  await vi.waitUntil(() => onPause.mock.calls.length > 0, { timeout: 10_000 });

  await Promise.all([firstDownload, downloadImage()]);

  expect(onPause).toHaveBeenCalledOnce();
});

it('gives up after three rate-limited attempts', async () => {
  const { mock, downloadImage } = await startDownloadClient((_request, response) =>
    response.status(429).set('Retry-After', '0').end(),
  );

  await expect(downloadImage()).rejects.toThrow('responded with HTTP 429');
  expect(mock.downloads).toHaveLength(3);
});

it('does not retry a 403', async () => {
  const { mock, downloadImage } = await startDownloadClient((_request, response) =>
    response.sendStatus(403),
  );

  await expect(downloadImage()).rejects.toThrow('responded with HTTP 403');
  expect(mock.downloads).toHaveLength(1);
});
