import { FakeCheckoutBrowser } from '../FakeCheckoutBrowser';

export function createServices() {
  return { checkoutBrowser: new FakeCheckoutBrowser() };
}
