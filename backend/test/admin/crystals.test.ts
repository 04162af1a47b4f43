import { describe, expect, it } from 'vitest';
import {
  loadCrystalContent,
  readCrystalFiles,
} from '../../src/services/guide/crystalContent.service.ts';
import { listCrystalPhotos } from '../../src/services/guide/crystalPhoto.service.ts';
import { findCrystal } from '../../src/services/guide/crystalStaff.service.ts';
import { createStaffPhoto, listPhotoTitles } from '../guide/support/photoFactory.ts';
import { createCrystal } from '../support/crystalFactory.ts';
import { buildJpeg } from '../support/imageFactory.ts';
import { MARKUP_TEXT, startAdminServer } from './support/adminServer.ts';

const NEW_ENTRY_VALUES = {
  name: 'Dragon’s Égg',
  summary: 'A green stone.',
  materialType: 'rock',
  hardnessMin: '6',
  hardnessMax: '6.5',
  formation: 'It forms in lava.',
  locations: 'Wales\n\nPeru',
  mainColour: 'green',
  lustre: 'waxy',
  habit: 'massive',
  care: 'Dust it.',
  waterRating: 'safe',
  sunlightRating: 'safe',
  imitationRisk: 'low',
  fakeChecks: 'Look for dye.',
  folklore: 'Said to be lucky.',
};

async function startGuideServer() {
  const server = await startAdminServer();
  createCrystal(server.context);
  const submitPage = async (path, label, values) =>
    (await server.browser.open(`/admin/crystals/${path}`)).submit(label, values);
  return { ...server, submitPage };
}

describe('a guide entry', () => {
  it('is served by the API after an edit', async () => {
    const { submitPage, guestClient } = await startGuideServer();
    await guestClient.get('/crystals');

    await submitPage('amethyst', 'Save entry', { summary: 'Purple quartz.' });

    expect((await guestClient.get('/crystals')).body.items[0].summary).toBe('Purple quartz.');
  });

  it('keeps an edit when launch content loads again', async () => {
    const { context, submitPage } = await startGuideServer();
    await submitPage('amethyst', 'Save entry', { summary: 'Purple quartz.' });

    createCrystal(context);

    expect(findCrystal(context, 'amethyst').summary).toBe('Purple quartz.');
  });

  it.each(['amethyst', 'malachite', 'lapis-lazuli', 'golden-healer-quartz'])(
    'is unchanged by saving the untouched form of %s',
    async (id) => {
      const { context, submitPage } = await startGuideServer();
      const content = readCrystalFiles().find((crystal) => crystal.id === id);
      loadCrystalContent(context, [content]);

      expect((await submitPage(id, 'Save entry')).message).toContain('Entry saved');
      expect(findCrystal(context, id)).toEqual(content);
    },
  );

  it.each([
    ['folklore', { folklore: 'It cures colds.' }, '“cures” reads as a health claim'],
    ['locations', { locations: 'Peru\nDetox valley' }, '“Detox” reads as a health claim'],
    ['hazards.1.warning', { 'hazards.1.kind': 'lead' }, 'Fill this in'],
    ['hardnessMax', { hardnessMax: '2' }, 'cannot be below the lowest'],
  ])('marks %s when it is refused', async (name, values, expectedError) => {
    const { submitPage } = await startGuideServer();

    const page = await submitPage('amethyst', 'Save entry', values);

    expect(page.getFieldError(name)).toContain(expectedError);
  });

  it('is added with an id made from its name', async () => {
    const { context, submitPage } = await startGuideServer();

    await submitPage('new', 'Add to the guide', NEW_ENTRY_VALUES);

    expect(findCrystal(context, 'dragons-egg')).toMatchObject({
      hardnessMax: 6.5,
      locations: ['Wales', 'Peru'],
    });
  });

  it.each(['name', 'aliases'])('cannot take another entry’s name in %s', async (name) => {
    const { submitPage } = await startGuideServer();

    const page = await submitPage('new', 'Add to the guide', {
      ...NEW_ENTRY_VALUES,
      [name]: 'AMETHYST',
    });

    expect(page.getFieldError(name)).toContain('already');
  });

  it('is escaped', async () => {
    const { submitPage } = await startGuideServer();

    const page = await submitPage('amethyst', 'Save entry', {
      name: MARKUP_TEXT,
      care: MARKUP_TEXT,
    });

    expect(page.heading).toBe(MARKUP_TEXT);
    expect(page.$('#injected')).toHaveLength(0);
  });
});

describe('guide photos', () => {
  async function buildUpload(credit = {}) {
    return { photos: { fileName: 'photo.jpg', buffer: await buildJpeg() }, ...credit };
  }

  it('lists only the stones that have none', async () => {
    const { context, browser } = await startGuideServer();
    createCrystal(context, { id: 'citrine', name: 'Citrine' });
    await createStaffPhoto(context, { crystalId: 'amethyst' });

    const page = await (await browser.open('/admin/crystals')).followLink('Needs a photo');

    expect(page.getRows('Stones')).toEqual([expect.stringContaining('Citrine')]);
  });

  it('stores a repeated upload once', async () => {
    const { context, submitPage } = await startGuideServer();

    await submitPage('amethyst/photos', 'Add photo', await buildUpload());
    await submitPage('amethyst/photos', 'Add photo', await buildUpload());

    expect(listCrystalPhotos(context)).toMatchObject([{ title: 'Amethyst', author: 'Fernstone' }]);
  });

  it('requires a source for an attribution licence', async () => {
    const { submitPage } = await startGuideServer();

    const page = await submitPage(
      'amethyst/photos',
      'Add photo',
      await buildUpload({ licence: 'CC BY 4.0' }),
    );

    expect(page.getFieldError('sourceUrl')).toContain('needs a link');
  });

  it('changes a credit', async () => {
    const { context, submitPage } = await startGuideServer();
    const photoId = await createStaffPhoto(context);

    await submitPage(`amethyst/photos/${photoId}`, 'Save credit', { author: 'Ivy' });

    expect(listCrystalPhotos(context)).toMatchObject([{ author: 'Ivy' }]);
  });

  it.each([
    ['Move photo 3 up', ['A', 'C', 'B']],
    ['Remove photo 2', ['A', 'C']],
  ])('applies the button %s', async (label, expectedTitles) => {
    const { context, submitPage } = await startGuideServer();
    for (const title of ['A', 'B', 'C']) await createStaffPhoto(context, { title });

    await submitPage('amethyst/photos', label);

    expect(listPhotoTitles(context)).toEqual(expectedTitles);
  });
});

it('refuses a health claim in a photo’s title', async () => {
  const { submitPage } = await startGuideServer();

  const page = await submitPage('amethyst/photos', 'Add photo', { title: 'Healing amethyst' });

  expect(page.getFieldError('title')).toContain('“Healing” reads as a health claim');
});
