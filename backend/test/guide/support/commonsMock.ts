import { once } from 'node:events';
import express from 'express';
import { onTestFinished } from 'vitest';
import { createCommonsClient } from '../../../src/services/guide/commonsClient.service.ts';
import { importCommonsPhotos } from '../../../src/services/guide/commonsPhotoImport.service.ts';
import { buildJpeg } from '../../support/imageFactory.ts';
import { createTestContext } from '../../support/testServer.ts';

function buildPage(origin, title, file = {}) {
  if (file === null) return { ns: 6, title, missing: '', imagerepository: '' };
  const { artistHtml = 'Commons Author', licence = 'CC BY-SA 4.0', ...overrides } = file;
  const imageInfo = {
    mime: 'image/jpeg',
    url: `${origin}/originals/${encodeURIComponent(title)}`,
    thumburl: `${origin}/thumbnails/${encodeURIComponent(title)}`,
    extmetadata: { Artist: { value: artistHtml }, LicenseShortName: { value: licence } },
    ...overrides,
  };
  return { ns: 6, title, imagerepository: 'local', imageinfo: [imageInfo] };
}

function buildQueryResult(mock, requestedTitles) {
  const query = { pages: {} };
  for (const [index, requestedTitle] of requestedTitles.entries()) {
    const normalizedTitle = requestedTitle.replaceAll('_', ' ');
    const title = mock.redirectsByTitle[normalizedTitle] ?? normalizedTitle;
    if (normalizedTitle !== requestedTitle) {
      (query.normalized ??= []).push({ from: requestedTitle, to: normalizedTitle });
    }
    if (title !== normalizedTitle) {
      (query.redirects ??= []).push({ from: normalizedTitle, to: title });
    }
    // Commons orders pages by id, not by request order.
    query.pages[1000 - index] = buildPage(mock.origin, title, mock.filesByTitle[title]);
  }
  return query;
}

/**
 * Serves the imageinfo API and thumbnails on a loopback port until the test ends. Every title
 * exists, unless `filesByTitle` maps it to null. An interceptor is middleware that runs first.
 */
export async function startCommonsMock({
  filesByTitle = {},
  redirectsByTitle = {},
  interceptQuery = [],
  interceptDownload = [],
} = {}) {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const origin = `http://127.0.0.1:${server.address().port}`;
  const mock = {
    origin,
    apiUrl: `${origin}/w/api.php`,
    filesByTitle,
    redirectsByTitle,
    queries: [],
    downloads: [],
    maxOpenRequestCount: 0,
  };

  let openRequestCount = 0;
  app.use((request, response, next) => {
    const requests = request.path === '/w/api.php' ? mock.queries : mock.downloads;
    requests.push({ url: request.url, query: request.query, userAgent: request.get('User-Agent') });
    openRequestCount += 1;
    mock.maxOpenRequestCount = Math.max(mock.maxOpenRequestCount, openRequestCount);
    response.on('close', () => (openRequestCount -= 1));
    next();
  });
  app.get('/w/api.php', interceptQuery, (request, response) => {
    response.json({ query: buildQueryResult(mock, request.query.titles.split('|')) });
  });
  app.get('/thumbnails/:title', interceptDownload, async (_request, response) => {
    response.type('jpeg').send(await buildJpeg());
  });
  return mock;
}

/** Imports `manifest` from `mock`, into a new context unless one is given. */
export async function importFromMock(mock, manifest, context = createTestContext()) {
  const client = createCommonsClient({ apiUrl: mock.apiUrl });
  return { context, results: await importCommonsPhotos(context, { manifest, client }) };
}
