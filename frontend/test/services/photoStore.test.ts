import { hash } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { expoPhotoStore } from '@/services/photoStore';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-crypto', () => {
  const { randomFillSync, subtle } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: randomFillSync,
    digest: subtle.digest.bind(subtle),
  };
});

const ENCODED_CONTENT = 'encoded JPEG';
const PHOTO_ID = hash('sha256', ENCODED_CONTENT);

/** Imports an image of the given size. Returns the stored photo and the manipulator's objects. */
async function importImage(size = { width: 800, height: 600 }) {
  const encodedFile = new File(Paths.cache, 'encoded.jpg');
  encodedFile.write(ENCODED_CONTENT);
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: encodedFile.uri })),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { photo: await expoPhotoStore.importPhoto('file:///cache/picked.heic'), context, image };
}

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

it('stores an imported photo in the document directory, named by its checksum', async () => {
  const { photo } = await importImage();

  expect(photo).toEqual({
    id: PHOTO_ID,
    uri: `${Paths.document.uri}collection-photos/${PHOTO_ID}.jpg`,
  });
  expect(await new File(photo.uri).text()).toBe(ENCODED_CONTENT);
});

it('re-encodes even a small photo as JPEG, which removes its metadata', async () => {
  const { image } = await importImage({ width: 100, height: 100 });

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it.each([
  [{ width: 4032, height: 3024 }, [{ width: 2048 }]],
  [{ width: 3024, height: 4032 }, [{ height: 2048 }]],
  [{ width: 2048, height: 1536 }, []],
])('resizes %j with %j', async (size, expectedResizes) => {
  const { context } = await importImage(size);

  expect(context.resize.mock.calls.flat()).toEqual(expectedResizes);
});

it('keeps one file when a photo is imported twice', async () => {
  await importImage();
  const { photo } = await importImage();

  expect(await expoPhotoStore.listPhotos()).toEqual([photo]);
});

it('stores downloaded bytes under the given id', async () => {
  const { uri } = await expoPhotoStore.writePhoto(PHOTO_ID, Uint8Array.of(1, 2, 3));

  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

it('lists no photo after a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await expect(expoPhotoStore.writePhoto(PHOTO_ID, Uint8Array.of(1))).rejects.toThrow();

  expect(await expoPhotoStore.listPhotos()).toEqual([]);
});

it('deletes a photo', async () => {
  await importImage();

  await expoPhotoStore.deletePhoto(PHOTO_ID);

  expect(await expoPhotoStore.listPhotos()).toEqual([]);
});

it('describes an upload by its file’s URI', async () => {
  const { photo } = await importImage();

  expect(await expoPhotoStore.createUploadPart(photo.id)).toEqual({
    uri: photo.uri,
    name: `${photo.id}.jpg`,
    type: 'image/jpeg',
  });
});
