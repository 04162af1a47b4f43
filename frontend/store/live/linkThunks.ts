import { showErrorToast } from '@/services/toast';
import type { AppThunk } from '@/store/types';

/** Opens a stream, replay or messaging channel in the app that handles `url`. */
export function openExternalLink(url: string): AppThunk {
  return async (_dispatch, _getState, { linkOpener }) => {
    try {
      await linkOpener.openExternalUrl(url);
    } catch {
      showErrorToast('We couldn’t find an app on your phone to open that link.');
    }
  };
}
