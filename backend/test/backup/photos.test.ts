import { hash } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { buildImage, buildJpeg } from '../support/imageFactory.ts';
import { buildPhotoId } from './support/backupFactory.ts';
import { createBackupClient, startBackupServer } from './support/backupServer.ts';

async function getStoredMetadata(source) {
  const { client } = await startBackupServer();
  const { body } = await client.uploadPhoto(source).expect(200);
  const download = await client.downloadPhoto(body.id).expect('Content-Type', 'image/jpeg');
  return sharp(download.body).metadata();
}

describe('POST /backup/photos', () => {
  it('identifies a photo by the SHA-256 digest of the uploaded bytes', async () => {
    const { client } = await startBackupServer();
    const source = await buildJpeg();

    const response = await client.uploadPhoto(source);

    expect(response.body).toEqual({ id: hash('sha256', source) });
  });

  it('stores a repeated upload once', async () => {
    const { client, context } = await startBackupServer();

    await client.createPhoto('red');
    await client.createPhoto('red');

    expect(context.mediaStorage.filesByKey.size).toBe(1);
  });

  it('strips the location', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

    const metadata = await getStoredMetadata(await buildImage().withExif(exif).jpeg().toBuffer());

    expect(metadata.exif).toBeUndefined();
  });

  it('applies the orientation that it strips', async () => {
    const image = buildImage({ width: 40, height: 30 }).withMetadata({ orientation: 6 });

    const metadata = await getStoredMetadata(await image.jpeg().toBuffer());

    expect(metadata).toMatchObject({ width: 30, height: 40 });
  });

  it.each(['png', 'webp'])('converts a %s to JPEG', async (format) => {
    const metadata = await getStoredMetadata(await buildImage().toFormat(format).toBuffer());

    expect(metadata.format).toBe('jpeg');
  });

  it('keeps the id of a restored photo that is backed up to another account', async () => {
    const server = await startBackupServer();
    const originalId = await server.client.createPhoto();
    const restoredContent = (await server.client.downloadPhoto(originalId)).body;
    const otherClient = createBackupClient(server);

    await otherClient.uploadPhoto(restoredContent, { originalId });

    expect(await otherClient.findMissingPhotoIds([originalId])).toEqual([]);
  });

  it.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    ['an SVG', async () => Buffer.from('<svg width="9" height="9"></svg>')],
    [
      'a truncated JPEG',
      async () => (await buildJpeg({ width: 800, height: 800 })).subarray(0, 1500),
    ],
  ])('refuses %s', async (_description, buildContent) => {
    const { client } = await startBackupServer();

    const response = await client.uploadPhoto(await buildContent()).expect(400);

    expect(response.body.code).toBe('INVALID_IMAGE');
  });

  it.each([
    ['a JSON body', (request) => request.send({ photo: 'abc' })],
    ['another field', (request) => request.attach('image', Buffer.from('abc'), 'photo.jpg')],
    ['a truncated form', (request) => request.type('multipart/form-data; boundary=x').send('--x')],
  ])('names the expected field when given %s', async (_description, addBody) => {
    const { client } = await startBackupServer();

    const response = await addBody(client.createAgent().post('/backup/photos')).expect(400);

    expect(response.body.message).toContain('field "photo"');
  });
});

describe('POST /backup/photos/missing', () => {
  it('returns only the ids that are not stored', async () => {
    const { client } = await startBackupServer();
    const missingId = buildPhotoId('absent');

    const photoIds = await client.findMissingPhotoIds([await client.createPhoto(), missingId]);

    expect(photoIds).toEqual([missingId]);
  });
});
