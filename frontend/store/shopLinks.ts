import { convertToApiError } from '@/api/apiError';
import { generatedApi, type ShopSettings } from '@/api/generated/endpoints';
import { showErrorToast } from '@/services/toast';
import type { AppThunk } from './types';

type WebsiteLinkName = Exclude<Extract<keyof ShopSettings, `${string}Url`>, 'messagingUrl'>;

/** Opens one of the shop website's pages in the in-app browser. */
export function openWebsiteLink(linkName: WebsiteLinkName): AppThunk {
  return async (dispatch, _getState, { linkOpener }) => {
    try {
      const shopSettings = await dispatch(
        generatedApi.endpoints.getShopSettings.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      ).unwrap();
      await linkOpener.openWebPage(shopSettings[linkName]);
    } catch (error) {
      showErrorToast(convertToApiError(error).message);
    }
  };
}
