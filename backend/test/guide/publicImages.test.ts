import sharp from 'sharp';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createDiskMediaStorage } from '../../src/services/media/mediaStorage.service.ts';
import { readPublicImage, storePublicImage } from '../../src/services/media/publicImage.service.ts';
import { buildImage, buildJpeg } from '../support/imageFactory.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { createTestContext, startTestServer } from '../support/testServer.ts';

async function getStoredMetadata(source) {
  const context = createTestContext();
  const imageId = await storePublicImage(context, source);
  return {
    image: await sharp(await readPublicImage(context, `${imageId}.webp`)).metadata(),
    thumbnail: await sharp(await readPublicImage(context, `${imageId}-thumbnail.webp`)).metadata(),
  };
}

describe('storePublicImage', () => {
  it('reduces a large image to 1280 pixels', async () => {
    const { image } = await getStoredMetadata(await buildJpeg({ width: 2560, height: 1280 }));

    expect(image).toMatchObject({ width: 1280, height: 640 });
  });

  it('does not enlarge a small image', async () => {
    const { image } = await getStoredMetadata(await buildJpeg({ width: 400, height: 300 }));

    expect(image).toMatchObject({ width: 400, height: 300 });
  });

  it('crops a square thumbnail', async () => {
    const { thumbnail } = await getStoredMetadata(await buildJpeg({ width: 900, height: 600 }));

    expect(thumbnail).toMatchObject({ width: 256, height: 256 });
  });

  it('applies the EXIF orientation', async () => {
    const source = buildImage({ width: 40, height: 30 }).withMetadata({ orientation: 6 });

    const { image } = await getStoredMetadata(await source.jpeg().toBuffer());

    expect(image).toMatchObject({ width: 30, height: 40 });
  });

  it('removes EXIF data from both copies', async () => {
    const source = buildImage().withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

    const { image, thumbnail } = await getStoredMetadata(await source.jpeg().toBuffer());

    expect(image.exif).toBeUndefined();
    expect(thumbnail.exif).toBeUndefined();
  });

  it.each(['png', 'webp'])('accepts %s', async (format) => {
    const { image } = await getStoredMetadata(await buildImage().toFormat(format).toBuffer());

    expect(image.format).toBe('webp');
  });

  it('derives the image id from the content', async () => {
    const context = createTestContext();
    const storeImage = async (background) =>
      storePublicImage(context, await buildJpeg({ background }));

    const imageId = await storeImage('red');

    expect(await storeImage('red')).toBe(imageId);
    expect(await storeImage('blue')).not.toBe(imageId);
  });

  it.each([
    ['an empty file', ''],
    ['a web page', '<html>Not found</html>'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>'],
  ])('rejects %s', async (_name, content) => {
    await expect(storePublicImage(createTestContext(), Buffer.from(content))).rejects.toMatchObject(
      {
        status: 400,
        code: 'INVALID_IMAGE',
      },
    );
  });

  it('rejects a truncated JPEG and stores nothing', async () => {
    const context = createTestContext();
    const source = await buildJpeg({ width: 800, height: 600 });

    const result = storePublicImage(context, source.subarray(0, source.length / 2));

    await expect(result).rejects.toMatchObject({ code: 'INVALID_IMAGE' });
    expect(context.mediaStorage.filesByKey.size).toBe(0);
  });

  it('rejects an image over 50 megapixels', async () => {
    const source = await buildJpeg({ width: 10_000, height: 5001 });

    await expect(storePublicImage(createTestContext(), source)).rejects.toMatchObject({
      status: 413,
      message: 'Photos can be up to 50 megapixels.',
    });
  });
});

describe('GET /media', () => {
  it('serves a stored image with immutable caching', async () => {
    const { context, origin } = await startTestServer();
    const imageId = await storePublicImage(context, await buildJpeg());

    const response = await supertest(origin).get(`/media/${imageId}.webp`);

    expect(response.body).toEqual(await readPublicImage(context, `${imageId}.webp`));
    expect(response.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('responds to an unknown image with a 404 that is not marked immutable', async () => {
    const { origin } = await startTestServer();

    const response = await supertest(origin).get(`/media/${'0'.repeat(20)}.webp`);

    expect(response.status).toBe(404);
    expect(response.headers['cache-control']).toBeUndefined();
  });

  it.each(['', 'backups/', 'backups%2F', '..%2Fbackups%2F'])(
    'does not serve a private file through the path prefix "%s"',
    async (pathPrefix) => {
      const mediaStorage = createDiskMediaStorage(createTemporaryDirectory());
      const { origin } = await startTestServer(createTestContext({ mediaStorage }));
      const fileName = `${'a'.repeat(20)}.webp`;
      await mediaStorage.writeFile(`backups/${fileName}`, await buildJpeg());

      const response = await supertest(origin).get(`/media/${pathPrefix}${fileName}`);

      expect(response.status).toBe(404);
    },
  );
});
