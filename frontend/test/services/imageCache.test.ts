import { Image } from 'expo-image';
import { expoImageCache } from '@/services/imageCache';

const IMAGE_URLS = ['https://api.example.com/media/amethyst.jpg'];

afterEach(() => jest.restoreAllMocks());

it('downloads images to the disk cache', async () => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

  await expoImageCache.prefetchImages(IMAGE_URLS);

  expect(Image.prefetch).toHaveBeenCalledWith(IMAGE_URLS, 'disk');
});

it('resolves to false when a download fails', async () => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(false);

  expect(await expoImageCache.prefetchImages(IMAGE_URLS)).toBe(false);
});

it('resolves for an empty list, for which the native call never settles', async () => {
  jest.spyOn(Image, 'prefetch').mockReturnValue(new Promise(() => undefined));

  expect(await expoImageCache.prefetchImages([])).toBe(true);
});
