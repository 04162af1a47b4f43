import { describe, expect, it } from 'vitest';
import { openDatabase } from '../../src/config/database.ts';
import { getDatabasePath } from '../../src/config/paths.ts';
import { crystals } from '../../src/models/crystal.model.ts';
import { getSerializedCatalogue } from '../../src/services/guide/catalogueCache.service.ts';
import { removeCrystalPhoto } from '../../src/services/guide/crystalPhoto.service.ts';
import { incrementUsageCount } from '../../src/services/usageEvent.service.ts';
import { createCrystal } from '../support/crystalFactory.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { createTestContext, startTestServer } from '../support/testServer.ts';
import { createStaffPhoto } from './support/photoFactory.ts';

describe('GET /crystals', () => {
  it('lists crystals A to Z, ignoring accents', async () => {
    const { context, guestClient } = await startTestServer();
    createCrystal(context, { id: 'hawks-eye', name: 'Hawk’s Eye' });
    createCrystal(context, { id: 'hauyne', name: 'Haüyne' });
    createCrystal(context, { id: 'agate', name: 'Agate' });

    const { body } = await guestClient.get('/crystals');

    expect(body.items.map((crystal) => crystal.name)).toEqual(['Agate', 'Haüyne', 'Hawk’s Eye']);
  });

  it('gives each photo its credit and URLs under PUBLIC_URL', async () => {
    const { context, guestClient } = await startTestServer();
    context.environment.PUBLIC_URL = 'https://example.com';
    createCrystal(context);
    await createStaffPhoto(context, { title: 'Geode', author: 'Ada', licence: 'CC0' });

    const { body } = await guestClient.get('/crystals');

    expect(body.items[0].photos).toEqual([
      {
        url: expect.stringMatching(/^https:\/\/example\.com\/media\/\w+\.webp$/),
        thumbnailUrl: expect.stringMatching(/^https:\/\/example\.com\/media\/\w+-thumbnail\.webp$/),
        title: 'Geode',
        author: 'Ada',
        licence: 'CC0',
        sourceUrl: null,
      },
    ]);
  });

  it('omits a similar crystal that has no entry', async () => {
    const { context, guestClient } = await startTestServer();
    const fluorite = { crystalId: 'fluorite', difference: 'Fluorite is softer.' };
    const lepidolite = { crystalId: 'lepidolite', difference: 'Lepidolite is opaque.' };
    createCrystal(context, { similarCrystals: [fluorite, lepidolite] });
    createCrystal(context, { id: 'fluorite', name: 'Fluorite' });

    const { body } = await guestClient.get('/crystals');

    expect(body.items[0].similarCrystals).toEqual([fluorite]);
  });

  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])('honours Accept-Encoding: %s', async (acceptEncoding, expectedEncoding) => {
    const { context, guestClient } = await startTestServer();
    createCrystal(context);

    const response = await guestClient.get('/crystals').set('Accept-Encoding', acceptEncoding);

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
    expect(response.body.items).toHaveLength(1);
  });

  it('responds 304 while the catalogue is unchanged', async () => {
    const { context, guestClient } = await startTestServer();
    createCrystal(context);
    const { headers } = await guestClient.get('/crystals');

    const response = await guestClient.get('/crystals').set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it.each([
    ['an entry is added', (context) => createCrystal(context, { id: 'agate' })],
    ['an entry is edited', (context) => createCrystal(context, { summary: 'Edited.' })],
    ['an entry is deleted', (context) => context.database.delete(crystals).run()],
    ['a photo is added', (context) => createStaffPhoto(context)],
    ['a photo is removed', (context, photoId) => removeCrystalPhoto(context, photoId)],
  ])('responds with a new catalogue after %s', async (_name, changeCatalogue) => {
    const { context, guestClient } = await startTestServer();
    createCrystal(context);
    const photoId = await createStaffPhoto(context);
    const { headers } = await guestClient.get('/crystals');

    await changeCatalogue(context, photoId);
    const response = await guestClient.get('/crystals').set('If-None-Match', headers.etag);

    expect(response.status).toBe(200);
  });

  it('includes a photo that another database connection stored', async () => {
    const databasePath = getDatabasePath(createTemporaryDirectory());
    const openContext = () => createTestContext({ database: openDatabase(databasePath) });
    const { context, guestClient } = await startTestServer(openContext());
    createCrystal(context);
    await guestClient.get('/crystals');

    await createStaffPhoto(openContext());
    const { body } = await guestClient.get('/crystals');

    expect(body.items[0].photos).toHaveLength(1);
  });
});

it('reuses the serialized catalogue after a write to another table', () => {
  const context = createTestContext();
  createCrystal(context);
  const catalogue = getSerializedCatalogue(context);

  incrementUsageCount(context, 'app_opened');

  expect(getSerializedCatalogue(context)).toBe(catalogue);
});
