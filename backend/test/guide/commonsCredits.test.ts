import { describe, expect, it } from 'vitest';
import { listCrystalPhotos } from '../../src/services/guide/crystalPhoto.service.ts';
import { importFromMock, startCommonsMock } from './support/commonsMock.ts';
import { buildManifestPhoto } from './support/photoFactory.ts';

async function importTitle(title, mockOptions) {
  const mock = await startCommonsMock(mockOptions);
  const { context, results } = await importFromMock(mock, { agate: [buildManifestPhoto(title)] });
  return { result: results[0], storedPhotos: listCrystalPhotos(context) };
}

function importFile(file) {
  return importTitle('Geode', { filesByTitle: { 'File:Geode.jpg': file } });
}

describe('titles', () => {
  it('finds a file under its normalized title', async () => {
    const { storedPhotos } = await importTitle('Géode & "point" 1+2', {
      filesByTitle: { 'File:Géode & "point" 1+2.jpg': { artistHtml: 'Ada' } },
    });

    expect(storedPhotos).toMatchObject([{ author: 'Ada' }]);
  });

  it('follows a redirect from the normalized title', async () => {
    const { storedPhotos } = await importTitle('Old name', {
      redirectsByTitle: { 'File:Old name.jpg': 'File:New name.jpg' },
      filesByTitle: { 'File:New name.jpg': { artistHtml: 'Ada' } },
    });

    expect(storedPhotos).toMatchObject([{ author: 'Ada' }]);
  });

  it.each([
    ['a missing file', null],
    ['a file that is not an image', { mime: 'application/pdf' }],
  ])('skips %s', async (_name, file) => {
    const { result } = await importFile(file);

    expect(result).toMatchObject({
      status: 'skipped',
      reason: 'Commons has no image with this title',
    });
  });
});

describe('authors', () => {
  it.each([
    ['<bdi><a href="/wiki/User:Ada" title="User:Ada">Ada Byron</a>\n</bdi>', 'Ada Byron'],
    ['Ren&eacute; &amp; Zo&#235;&nbsp;Lee', 'René & Zoë Lee'],
    ['Unknown author<span style="display: none;">Unknown author</span>', 'Unknown author'],
    ['<ul><li>Photo: Ada</li><li>Crop: Ben</li></ul>', 'Photo: Ada Crop: Ben'],
    ['<table><tr><td><img src="a.png" alt="Logo">Ada</td><td>Byron</td></tr></table>', 'Ada Byron'],
  ])('converts %j to text', async (artistHtml, expectedAuthor) => {
    const { storedPhotos } = await importFile({ artistHtml });

    expect(storedPhotos).toMatchObject([{ author: expectedAuthor }]);
  });

  it('uses Attribution when Artist is absent', async () => {
    const { storedPhotos } = await importFile({
      extmetadata: { Attribution: { value: 'Ada' }, LicenseShortName: { value: 'CC BY 4.0' } },
    });

    expect(storedPhotos).toMatchObject([{ author: 'Ada' }]);
  });

  it('imports a public-domain file that names no author', async () => {
    const { storedPhotos } = await importFile({ artistHtml: '', licence: 'Public domain' });

    expect(storedPhotos).toMatchObject([{ author: 'Unknown author' }]);
  });

  it('skips a CC BY file that names no author', async () => {
    const { result } = await importFile({ artistHtml: '', licence: 'CC BY 4.0' });

    expect(result.status).toBe('skipped');
  });
});

describe('licences', () => {
  it.each(['Public domain', 'CC0', 'CC BY 2.0', 'CC BY-SA 4.0', 'CC BY-SA 3.0 de', 'CC-BY-SA-3.0'])(
    'stores the licence %s as Commons states it',
    async (licence) => {
      const { storedPhotos } = await importFile({ licence });

      expect(storedPhotos).toMatchObject([{ licence }]);
    },
  );

  it.each(['CC BY-NC 2.0', 'CC BY-ND 4.0', 'CC BY-NC-SA 3.0', 'GFDL 1.2', 'Attribution'])(
    'skips a file under %s',
    async (licence) => {
      const { result, storedPhotos } = await importFile({ licence });

      expect(result.reason).toBe(`licence "${licence}" is not accepted`);
      expect(storedPhotos).toEqual([]);
    },
  );

  it('skips a file with no metadata', async () => {
    const { result } = await importFile({ extmetadata: [] });

    expect(result.status).toBe('skipped');
  });
});
