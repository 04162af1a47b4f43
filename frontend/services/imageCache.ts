import { Image } from 'expo-image';

export interface ImageCache {
  /** Downloads `urls` to the disk cache. Resolves to false if any download fails. */
  prefetchImages(urls: string[]): Promise<boolean>;
}

export const expoImageCache: ImageCache = {
  // The native promise never settles when `urls` is empty.
  prefetchImages: async (urls) => urls.length === 0 || Image.prefetch(urls, 'disk'),
};
