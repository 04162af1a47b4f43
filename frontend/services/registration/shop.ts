import { expoCheckoutBrowser, type CheckoutBrowser } from '../checkoutBrowser';

export interface FeatureServices {
  checkoutBrowser: CheckoutBrowser;
}

export function createServices(): FeatureServices {
  return { checkoutBrowser: expoCheckoutBrowser };
}
