import { expect, it } from 'vitest';
import {
  removeCrystalPhoto,
  reorderCrystalPhotos,
} from '../../src/services/guide/crystalPhoto.service.ts';
import { createTestContext } from '../support/testServer.ts';
import { createStaffPhoto, listPhotoTitles } from './support/photoFactory.ts';

it('adds an upload after the existing photos', async () => {
  const context = createTestContext();
  await createStaffPhoto(context, { title: 'First' });

  await createStaffPhoto(context, { title: 'Second' });

  expect(listPhotoTitles(context)).toEqual(['First', 'Second']);
});

it('reorders photos', async () => {
  const context = createTestContext();
  const firstId = await createStaffPhoto(context, { title: 'First' });
  const secondId = await createStaffPhoto(context, { title: 'Second' });

  reorderCrystalPhotos(context, 'amethyst', [secondId, firstId]);

  expect(listPhotoTitles(context)).toEqual(['Second', 'First']);
});

it('rejects an order that omits a current photo', async () => {
  const context = createTestContext();
  const photoId = await createStaffPhoto(context);
  await createStaffPhoto(context);

  expect(() => reorderCrystalPhotos(context, 'amethyst', [photoId])).toThrow('have changed');
});

it('rejects an order that lists a photo of another crystal', async () => {
  const context = createTestContext();
  await createStaffPhoto(context, { crystalId: 'amethyst' });
  const agatePhotoId = await createStaffPhoto(context, { crystalId: 'agate' });

  expect(() => reorderCrystalPhotos(context, 'amethyst', [agatePhotoId])).toThrow('have changed');
});

it('removes only the given photo', async () => {
  const context = createTestContext();
  const firstId = await createStaffPhoto(context, { title: 'First' });
  await createStaffPhoto(context, { title: 'Second' });

  removeCrystalPhoto(context, firstId);

  expect(listPhotoTitles(context)).toEqual(['Second']);
});
