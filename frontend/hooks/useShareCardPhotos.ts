import { useEffect, useEffectEvent, useState } from 'react';
import type { Crystal } from '@/api/generated/endpoints';

export const PHOTO_LOAD_TIMEOUT_MS = 5000;

export interface ShareCardPhotos {
  isLoading: boolean;
  /** Returns the first photo's URL, its thumbnail's if that failed, or undefined if both did. */
  getPhotoUrl: (crystal: Crystal) => string | undefined;
  markUrlDisplayed: (url: string) => void;
  markUrlFailed: (url: string) => void;
}

/** Tracks the photos of `crystals` until each one is displayed, has failed or has timed out. */
export function useShareCardPhotos(crystals: Crystal[]): ShareCardPhotos {
  const [statusByUrl, setStatusByUrl] = useState<Record<string, 'displayed' | 'failed'>>({});

  function getPhotoUrl({ photos: [photo] }: Crystal): string | undefined {
    return photo && [photo.url, photo.thumbnailUrl].find((url) => statusByUrl[url] !== 'failed');
  }

  function markUrlDisplayed(url: string): void {
    setStatusByUrl((previous) => ({ ...previous, [url]: 'displayed' }));
  }

  function markUrlFailed(url: string): void {
    setStatusByUrl((previous) => ({ ...previous, [url]: 'failed' }));
  }

  const pendingUrls = crystals
    .flatMap((crystal) => getPhotoUrl(crystal) ?? [])
    .filter((url) => statusByUrl[url] === undefined);
  const isLoading = pendingUrls.length > 0;
  const failPendingUrls = useEffectEvent(() => pendingUrls.forEach(markUrlFailed));

  useEffect(() => {
    if (!isLoading) return;
    // An interval, because the thumbnail that replaces a photo can time out too.
    const intervalId = setInterval(() => failPendingUrls(), PHOTO_LOAD_TIMEOUT_MS);
    return () => clearInterval(intervalId);
  }, [isLoading]);

  return { isLoading, getPhotoUrl, markUrlDisplayed, markUrlFailed };
}
