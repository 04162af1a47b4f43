import {
  addCrystalPhoto,
  listCrystalPhotos,
} from '../../../src/services/guide/crystalPhoto.service.ts';
import { buildJpeg } from '../../support/imageFactory.ts';

/** Returns a manifest entry for the Commons page `File:<title>.jpg`. */
export function buildManifestPhoto(title, overrides = {}) {
  const fileName = `${title.replaceAll(' ', '_')}.jpg`;
  return {
    title,
    author: 'Manifest Author',
    licence: 'CC BY 4.0',
    sourceUrl: `https://commons.wikimedia.org/wiki/File:${encodeURIComponent(fileName)}`,
    file: fileName,
    ...overrides,
  };
}

/** Resolves to the id of a new staff upload. */
export async function createStaffPhoto(context, { crystalId = 'amethyst', ...credit } = {}) {
  return addCrystalPhoto(context, crystalId, await buildJpeg(), {
    title: 'Staff photo',
    author: 'Fernstone',
    licence: 'All rights reserved',
    sourceUrl: null,
    ...credit,
  });
}

export function listPhotoTitles(context, crystalId = 'amethyst') {
  return listCrystalPhotos(context, crystalId).map((photo) => photo.title);
}
