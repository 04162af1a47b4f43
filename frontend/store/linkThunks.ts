import { convertToApiError } from '@/api/apiError';
import { generatedApi, type ShopSettings } from '@/api/generated/endpoints';
import { showErrorToast } from '@/services/toast';
import { FETCH_ONCE } from './requestOptions';
import type { AppThunk } from './types';

type WebsiteLinkName = Exclude<Extract<keyof ShopSettings, `${string}Url`>, 'messagingUrl'>;

/** Opens one of the shop website's pages in the in-app browser. */
export function openWebsiteLink(linkName: WebsiteLinkName): AppThunk {
  return async (dispatch, _getState, { linkOpener }) => {
    try {
      const shopSettings = await dispatch(
        generatedApi.endpoints.getShopSettings.initiate(undefined, FETCH_ONCE),
      ).unwrap();
      await linkOpener.openWebPage(shopSettings[linkName]);
    } catch (error) {
      showErrorToast(convertToApiError(error).message);
    }
  };
}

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
