import { isSyncTrigger } from '@/store/lifecycleSlice';
import type { StartListening } from '@/store/types';
import { catalogueRefreshSucceeded, selectCrystals } from './catalogueSlice';
import { refreshCatalogue } from './catalogueThunks';

// Small batches leave connections free for the images on screen.
const PREFETCH_BATCH_SIZE = 4;

/** After each refresh, downloads the list thumbnails that are not known to be on disk. */
function registerThumbnailPrefetchListener(startListening: StartListening): void {
  const prefetchedUrls = new Set<string>();

  startListening({
    actionCreator: catalogueRefreshSucceeded,
    effect: async (_action, { getState, extra, cancelActiveListeners, signal }) => {
      cancelActiveListeners();
      const pendingUrls = selectCrystals(getState())
        .flatMap((crystal) => crystal.photos[0]?.thumbnailUrl ?? [])
        .filter((url) => !prefetchedUrls.has(url));

      while (pendingUrls.length > 0 && !signal.aborted) {
        const batchUrls = pendingUrls.splice(0, PREFETCH_BATCH_SIZE);
        const isPrefetched = await extra.imageCache.prefetchImages(batchUrls);
        if (isPrefetched) batchUrls.forEach((url) => prefetchedUrls.add(url));
      }
    },
  });
}

export function registerGuideListeners(startListening: StartListening): void {
  startListening({
    matcher: isSyncTrigger,
    effect: (_action, { dispatch }) => dispatch(refreshCatalogue()),
  });
  registerThumbnailPrefetchListener(startListening);
}
