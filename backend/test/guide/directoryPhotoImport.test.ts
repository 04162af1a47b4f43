import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { photoImportJob } from '../../src/jobs/photoImport.job.ts';
import { listCrystals } from '../../src/services/guide/catalogue.service.ts';
import {
  listCrystalPhotos,
  removeCrystalPhoto,
  reorderCrystalPhotos,
} from '../../src/services/guide/crystalPhoto.service.ts';
import { importDirectoryPhotos } from '../../src/services/guide/directoryPhotoImport.service.ts';
import {
  listPendingPhotos,
  readPhotoManifest,
} from '../../src/services/guide/photoManifest.service.ts';
import { createCrystal } from '../support/crystalFactory.ts';
import { buildJpeg } from '../support/imageFactory.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { createTestContext } from '../support/testServer.ts';
import { buildManifestPhoto, createStaffPhoto, listPhotoTitles } from './support/photoFactory.ts';

const manifest = { amethyst: [buildManifestPhoto('First'), buildManifestPhoto('Second')] };
const activeSignal = new AbortController().signal;

async function createPhotoDirectory(files) {
  const photoDirectory = createTemporaryDirectory();
  for (const file of files) {
    const filePath = path.join(photoDirectory, file);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, await buildJpeg());
  }
  return photoDirectory;
}

async function runImport(
  context,
  { files = ['First.jpg', 'Second.jpg'], signal = activeSignal } = {},
) {
  const photoDirectory = await createPhotoDirectory(files);
  await importDirectoryPhotos(context, { manifest, photoDirectory, signal });
}

describe('importDirectoryPhotos', () => {
  it('stores the credit from the manifest', async () => {
    const context = createTestContext();
    const { file, ...expectedCredit } = manifest.amethyst[0];

    await runImport(context, { files: [file] });

    expect(listCrystalPhotos(context)).toMatchObject([expectedCredit]);
  });

  it('keeps photos for an entry that is added later', async () => {
    const context = createTestContext();
    await runImport(context);

    createCrystal(context, { id: 'amethyst' });

    expect(listCrystals(context)[0].photos).toHaveLength(2);
  });

  it('continues after a missing file', async () => {
    const context = createTestContext();

    await runImport(context, { files: ['Second.jpg'] });

    expect(listPhotoTitles(context)).toEqual(['Second']);
  });

  it('puts a photo from a later run at its manifest index', async () => {
    const context = createTestContext();
    await runImport(context, { files: ['Second.jpg'] });

    await runImport(context);

    expect(listPhotoTitles(context)).toEqual(['First', 'Second']);
  });

  it('stores each photo once when two imports overlap', async () => {
    const context = createTestContext();

    await Promise.all([runImport(context), runImport(context)]);

    expect(listPhotoTitles(context)).toEqual(['First', 'Second']);
  });

  it('lists no photo whose files could not be written', async () => {
    const mediaStorage = { writeFile: () => Promise.reject(new Error('ENOSPC')) };
    const context = createTestContext({ mediaStorage });

    await runImport(context);

    expect(listPhotoTitles(context)).toEqual([]);
  });

  it('imports nothing after its signal aborts', async () => {
    const context = createTestContext();

    await runImport(context, { signal: AbortSignal.abort() });

    expect(listPhotoTitles(context)).toEqual([]);
  });

  it('does not restore a photo that staff removed', async () => {
    const context = createTestContext();
    await runImport(context);
    removeCrystalPhoto(context, listCrystalPhotos(context)[0].id);

    await runImport(context);

    expect(listPhotoTitles(context)).toEqual(['Second']);
  });

  it('keeps the order that staff chose', async () => {
    const context = createTestContext();
    await runImport(context);
    const [first, second] = listCrystalPhotos(context);
    reorderCrystalPhotos(context, 'amethyst', [second.id, first.id]);

    await runImport(context);

    expect(listPhotoTitles(context)).toEqual(['Second', 'First']);
  });

  it('adds its photos after earlier staff uploads', async () => {
    const context = createTestContext();
    await createStaffPhoto(context, { title: 'Cover' });
    await createStaffPhoto(context, { title: 'Detail' });

    await runImport(context);

    expect(listPhotoTitles(context)).toEqual(['Cover', 'Detail', 'First', 'Second']);
  });
});

it('orders pending photos by manifest index, then by popularity', () => {
  const context = createTestContext();
  createCrystal(context, { id: 'adamite', popularityTier: 3 });
  createCrystal(context, { id: 'pyrite', popularityTier: 1 });

  const photos = listPendingPhotos(context, {
    abelsonite: [buildManifestPhoto('No entry 1')],
    adamite: [buildManifestPhoto('Rare 1')],
    pyrite: [buildManifestPhoto('Popular 1'), buildManifestPhoto('Popular 2')],
  });

  expect(photos.map(({ title }) => title)).toEqual([
    'Popular 1',
    'Rare 1',
    'No entry 1',
    'Popular 2',
  ]);
});

describe('photoImportJob', () => {
  it('imports the committed manifest from PHOTO_DIRECTORY', async () => {
    const context = createTestContext();
    const [photo] = readPhotoManifest().amethyst;
    context.environment.PHOTO_DIRECTORY = await createPhotoDirectory([photo.file]);

    await photoImportJob.run(context, activeSignal);

    expect(listPhotoTitles(context)).toEqual([photo.title]);
  });

  it.each([undefined, ''])('does nothing when PHOTO_DIRECTORY is %j', async (photoDirectory) => {
    const context = createTestContext();
    context.environment.PHOTO_DIRECTORY = photoDirectory;

    await photoImportJob.run(context, activeSignal);

    expect(listCrystalPhotos(context)).toEqual([]);
  });

  it('names a PHOTO_DIRECTORY that does not exist', async () => {
    const context = createTestContext();
    context.environment.PHOTO_DIRECTORY = path.join(createTemporaryDirectory(), 'mistyped');

    await expect(photoImportJob.run(context, activeSignal)).rejects.toThrow('mistyped');
  });
});
