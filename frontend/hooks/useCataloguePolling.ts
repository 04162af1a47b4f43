import { useEffect } from 'react';
import { selectCatalogueEtag } from '@/store/guide/catalogueSlice';
import { refreshCatalogue } from '@/store/guide/catalogueThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

const MIN_POLL_INTERVAL_MS = 5000;
const MAX_POLL_INTERVAL_MS = 60_000;

/**
 * Revalidates the catalogue while `isEnabled`, with exponential backoff.
 * A new ETag resets the backoff, because a photo import changes the catalogue many times in a row.
 */
export function useCataloguePolling(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const etag = useAppSelector(selectCatalogueEtag);

  useEffect(() => {
    if (!isEnabled) return;
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleRefresh(intervalMs: number): void {
      timeoutId = setTimeout(() => {
        void dispatch(refreshCatalogue());
        scheduleRefresh(Math.min(intervalMs * 2, MAX_POLL_INTERVAL_MS));
      }, intervalMs);
    }

    scheduleRefresh(MIN_POLL_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, isEnabled, etag]);
}
