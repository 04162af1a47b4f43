import { openAuthSessionAsync } from 'expo-web-browser';

const CHECKOUT_RETURN_URL = 'fernstone://checkout-result';

export interface CheckoutBrowser {
  /** Resolves when the user is back in the app. It says nothing about the payment. */
  openPaymentPage(checkoutUrl: string): Promise<void>;
}

// Unlike openBrowserAsync, an auth session closes at the return URL, and on Android stays pending
// until the app is in the foreground again.
export const expoCheckoutBrowser: CheckoutBrowser = {
  async openPaymentPage(checkoutUrl) {
    // Without an ephemeral session, iOS first asks permission "to sign in".
    await openAuthSessionAsync(checkoutUrl, CHECKOUT_RETURN_URL, { preferEphemeralSession: true });
  },
};
