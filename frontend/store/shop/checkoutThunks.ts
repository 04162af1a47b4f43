import type { Checkout } from '@/api/generated/endpoints';
import { SHOP_TAGS, shopApi } from '@/api/shopApi';
import { showErrorToast } from '@/services/toast';
import { UNTRACKED } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';
import { trackUsageEvent } from '@/store/usageEvents';
import { enqueueBasketTask } from './basketQueue';

/**
 * Creates or resumes the basket's pending order, or resolves to null if that fails.
 * The server refuses a `priceChecksum` whose prices are no longer current.
 */
export function startCheckout(priceChecksum: string): AppThunk<Promise<Checkout | null>> {
  return enqueueBasketTask(async (dispatch) => {
    const checkout = await dispatch(
      shopApi.endpoints.startCheckout.initiate({ body: { priceChecksum } }, UNTRACKED),
    ).unwrap();
    dispatch(trackUsageEvent('checkout_started'));
    return checkout;
  });
}

export function refreshShopData(): AppThunk<void> {
  return (dispatch) => {
    dispatch(shopApi.util.invalidateTags([...SHOP_TAGS]));
  };
}

/** Opens the website's payment page, and refreshes the basket and orders when it closes. */
export function openPaymentPage(checkoutUrl: string): AppThunk {
  return async (dispatch, _getState, { checkoutBrowser }) => {
    try {
      await checkoutBrowser.openPaymentPage(checkoutUrl);
      dispatch(refreshShopData());
    } catch {
      showErrorToast('We couldn’t open the payment page. Please try again.');
    }
  };
}
