import { describe, expect, it } from 'vitest';
import { isAllowedDownloadUrl } from '../../src/services/guide/commonsImageInfo.service.ts';
import { createTestContext } from '../support/testServer.ts';
import { importFromMock, startCommonsMock } from './support/commonsMock.ts';
import { buildManifestPhoto, listPhotoTitles } from './support/photoFactory.ts';

const manifest = { amethyst: [buildManifestPhoto('Geode')] };

function buildLargeManifest(photoCount) {
  const ids = Array.from({ length: photoCount }, (_, index) => `crystal-${index}`);
  return Object.fromEntries(ids.map((id) => [id, [buildManifestPhoto(id)]]));
}

describe('requests', () => {
  it('queries imageinfo for a 960-pixel copy', async () => {
    const mock = await startCommonsMock();

    await importFromMock(mock, manifest);

    expect(mock.queries[0].query).toMatchObject({
      action: 'query',
      prop: 'imageinfo',
      iiprop: 'url|mime|extmetadata',
      iiurlwidth: '960',
      redirects: '1',
      titles: 'File:Geode.jpg',
    });
  });

  it('queries titles in batches', async () => {
    const mock = await startCommonsMock();

    await importFromMock(mock, buildLargeManifest(51));

    expect(mock.queries.map(({ query }) => query.titles.split('|').length)).toEqual([40, 11]);
  });

  it('keeps at most two requests open', async () => {
    const mock = await startCommonsMock();

    await importFromMock(mock, buildLargeManifest(51));

    expect(mock.downloads).toHaveLength(51);
    expect(mock.maxOpenRequestCount).toBeLessThanOrEqual(2);
  });

  it('downloads thumburl exactly as returned', async () => {
    const imageServer = await startCommonsMock();
    const thumburl = `${imageServer.origin}/thumbnails/960px-G%C3%A9ode.jpg?source=api`;
    const mock = await startCommonsMock({ filesByTitle: { 'File:Geode.jpg': { thumburl } } });

    await importFromMock(mock, manifest);

    expect(imageServer.downloads).toMatchObject([
      { url: '/thumbnails/960px-G%C3%A9ode.jpg?source=api' },
    ]);
  });

  it('requests only the photos that an earlier run did not store', async () => {
    const { context } = await importFromMock(await startCommonsMock(), manifest);
    const mock = await startCommonsMock();
    const photos = [buildManifestPhoto('Geode'), buildManifestPhoto('Point')];

    await importFromMock(mock, { amethyst: photos }, context);

    expect(mock.queries).toMatchObject([{ query: { titles: 'File:Point.jpg' } }]);
  });

  it('ignores a photo whose source is not Commons', async () => {
    const mock = await startCommonsMock();
    const photo = buildManifestPhoto('Geode', { sourceUrl: `${mock.origin}/thumbnails/geode` });

    await importFromMock(mock, { amethyst: [photo] });

    expect([...mock.queries, ...mock.downloads]).toEqual([]);
  });
});

describe('download hosts', () => {
  it.each([
    ['https://upload.wikimedia.org/a.jpg', true],
    ['https://thumb.wikimedia.org/a.jpg', true],
    ['http://upload.wikimedia.org/a.jpg', false],
    ['https://upload.wikimedia.org.example.com/a.jpg', false],
  ])('isAllowedDownloadUrl(%s) is %s', (url, expected) => {
    expect(isAllowedDownloadUrl(new URL(url), 'https://api.example.com')).toBe(expected);
  });

  it('does not request a thumburl on another host name', async () => {
    const mock = await startCommonsMock();
    const thumburl = `${mock.origin.replace('127.0.0.1', 'localhost')}/thumbnails/geode`;
    mock.filesByTitle['File:Geode.jpg'] = { thumburl };

    const { results } = await importFromMock(mock, manifest);

    expect(results[0].reason).toContain('not an HTTPS URL under wikimedia.org');
    expect(mock.downloads).toEqual([]);
  });
});

describe('failures', () => {
  it.each([
    ['a 404', (_request, response) => response.sendStatus(404)],
    ['a web page', (_request, response) => response.send('<html>Sign in</html>')],
    ['a dropped connection', (request) => request.socket.destroy()],
  ])('continues after %s for one download', async (_name, failDownload) => {
    const mock = await startCommonsMock({
      interceptDownload: (request, response, next) =>
        request.params.title === 'File:Geode.jpg' ? failDownload(request, response) : next(),
    });
    const photos = [buildManifestPhoto('Geode'), buildManifestPhoto('Point')];

    const { context } = await importFromMock(mock, { amethyst: photos });

    expect(listPhotoTitles(context)).toEqual(['Point']);
  });

  it('reports a file that Commons cannot scale as failed', async () => {
    const mock = await startCommonsMock({
      filesByTitle: { 'File:Geode.jpg': { thumburl: undefined } },
    });

    const { results } = await importFromMock(mock, manifest);

    expect(results).toMatchObject([{ status: 'failed', reason: 'the response has no thumburl' }]);
  });

  it.each([
    ['an API error', { error: { code: 'readonly', info: 'Locked' } }, 'API error readonly'],
    ['a web page', '<html>Sign in</html>', 'did not respond with imageinfo JSON'],
  ])('stops when a query returns %s', async (_name, body, expectedMessage) => {
    const mock = await startCommonsMock({
      interceptQuery: (_request, response) => response.send(body),
    });

    await expect(importFromMock(mock, manifest)).rejects.toThrow(expectedMessage);
  });

  it('stops when media storage fails', async () => {
    const mock = await startCommonsMock();
    const mediaStorage = { writeFile: () => Promise.reject(new Error('ENOSPC')) };

    const result = importFromMock(mock, manifest, createTestContext({ mediaStorage }));

    await expect(result).rejects.toThrow('ENOSPC');
  });
});
