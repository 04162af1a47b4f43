import { hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { crystalPhotos } from '../../src/models/crystalPhoto.model.ts';
import { getSerializedCatalogue } from '../../src/services/guide/catalogueCache.service.ts';
import {
  getCommonsTitle,
  isCommonsPageUrl,
  MAX_TITLES_PER_QUERY,
} from '../../src/services/guide/commonsImageInfo.service.ts';
import {
  loadCrystalContent,
  readCrystalFiles,
} from '../../src/services/guide/crystalContent.service.ts';
import {
  listPendingPhotos,
  readPhotoManifest,
} from '../../src/services/guide/photoManifest.service.ts';
import { createTestContext } from '../support/testServer.ts';

const crystals = readCrystalFiles();
const manifest = readPhotoManifest();
const sourceUrls = Object.values(manifest).flatMap((photos) =>
  photos.map(({ sourceUrl }) => sourceUrl),
);
const commonsTitles = sourceUrls.filter(isCommonsPageUrl).map(getCommonsTitle);

/** Inserts a row for every manifest photo, with an image id as incompressible as a real one. */
function insertManifestRows(context) {
  const rows = listPendingPhotos(context, manifest).map(({ file, ...photo }) => ({
    ...photo,
    imageId: hash('sha256', photo.sourceUrl).slice(0, 20),
    author: photo.author ?? 'Unknown author',
    licence: photo.licence ?? 'CC BY-SA 4.0',
  }));
  context.database.insert(crystalPhotos).values(rows).run();
}

it('lists photos only for crystals that have an entry', () => {
  const crystalIds = new Set(crystals.map((crystal) => crystal.id));

  expect(Object.keys(manifest).filter((id) => !crystalIds.has(id))).toEqual([]);
});

it('lists each source once', () => {
  expect(sourceUrls.filter((url, index) => sourceUrls.indexOf(url) !== index)).toEqual([]);
});

it.each([
  ['a local file', (photo) => photo.file !== null],
  ['a Commons source', (photo) => isCommonsPageUrl(photo.sourceUrl)],
])('gives at least 340 crystals a photo with %s', (_name, isAvailable) => {
  const photoLists = Object.values(manifest).filter((photos) => photos.some(isAvailable));

  expect(photoLists.length).toBeGreaterThanOrEqual(340);
});

it('links each Commons photo to a file page', () => {
  expect(commonsTitles.filter((title) => !/^File:[^|#]+\.(jpe?g|png)$/i.test(title))).toEqual([]);
});

it('keeps a query for the longest Commons titles within an 8 KB URL', () => {
  const longestTitles = commonsTitles
    .toSorted(
      (first, second) => encodeURIComponent(second).length - encodeURIComponent(first).length,
    )
    .slice(0, MAX_TITLES_PER_QUERY);

  const titlesParameter = new URLSearchParams({ titles: longestTitles.join('|') });

  expect(titlesParameter.toString().length).toBeLessThan(7500);
});

it('keeps the catalogue within 350 KB gzipped with every photo imported', () => {
  const context = createTestContext();
  loadCrystalContent(context, crystals);
  insertManifestRows(context);

  expect(getSerializedCatalogue(context).gzippedJson.length).toBeLessThanOrEqual(350_000);
});
