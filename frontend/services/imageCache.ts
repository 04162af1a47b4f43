import { Image } from 'expo-image';

export interface ImageCache {
  /** Downloads `urls` to the disk cache. Resolves to false if any download fails. */
  prefetchImages(urls: string[]): Promise<boolean>;
}

export const expoImageCache: ImageCache = {
  prefetchImages: (urls) => Image.prefetch(urls, 'disk'),
};
