/** Stays open until the test calls `close`. */
export class FakeCheckoutBrowser {
  openedUrls = [];

  openPaymentPage(checkoutUrl) {
    this.openedUrls.push(checkoutUrl);
    return new Promise((resolve) => (this.close = resolve));
  }
}
