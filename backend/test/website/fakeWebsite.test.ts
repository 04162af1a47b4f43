import { load } from 'cheerio';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createFakeWebsite } from '../../dev/website/createFakeWebsite.ts';
import { addBasketLine, setBasketPoints } from '../../src/services/basket/basketUpdate.service.ts';
import { startCheckout } from '../../src/services/basket/checkout.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { adjustPoints } from '../support/orderFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { createTestContext } from '../support/testServer.ts';
import { startWebsiteServer } from './support/websiteServer.ts';

const ACCOUNT = { displayName: 'Wren', email: 'wren@example.com', password: 'first password' };

async function startServerWithWebsite() {
  // The fake website dates its events by the system clock.
  const server = await startWebsiteServer(createTestContext({ getNow: () => new Date() }));
  const backend = {
    apiUrl: `${server.origin}/api/v1`,
    apiKey: server.context.environment.WEBSITE_API_KEY,
    webhookSecret: server.secret,
  };
  const dataDirectory = createTemporaryDirectory();
  // Each request gets a new website, as it would after a restart.
  const submitForm = (path, values) =>
    supertest(createFakeWebsite(backend, dataDirectory)).post(path).type('form').send(values);
  return { ...server, submitForm, browser: supertest(createFakeWebsite(backend, dataDirectory)) };
}

function createCheckout(context, { priceMinor, pointsToRedeem = 0 }) {
  const customer = createCustomer(context, { id: 'wren' });
  adjustPoints(context, customer, pointsToRedeem);
  addBasketLine(context, 'wren', { productId: createProduct(context, { priceMinor }).id, qty: 1 });
  setBasketPoints(context, 'wren', pointsToRedeem);
  const { orderId, checkoutUrl } = startCheckout(context, 'wren');
  return { orderId, checkoutPath: new URL(checkoutUrl).pathname };
}

describe('fake website accounts', () => {
  it('registers an account that signs in to the app', async () => {
    const { submitForm, signIn } = await startServerWithWebsite();

    await submitForm('/register', ACCOUNT);

    expect((await signIn(ACCOUNT.email, ACCOUNT.password)).body.customer.displayName).toBe('Wren');
  });

  it('refuses a registered email beside its field', async () => {
    const { submitForm } = await startServerWithWebsite();
    await submitForm('/register', ACCOUNT);

    const response = await submitForm('/register', { ...ACCOUNT, email: ' WREN@example.com' });

    expect(load(response.text)('#email + small').text()).toBe('This email already has an account');
  });

  it('keeps typed text as text in a refused form', async () => {
    const { submitForm } = await startServerWithWebsite();
    const displayName = '"><b>Wren</b>';

    const response = await submitForm('/register', { ...ACCOUNT, displayName, password: 'short' });

    expect(load(response.text)('#displayName').val()).toBe(displayName);
  });

  it('resets a password', async () => {
    const { submitForm, signIn } = await startServerWithWebsite();
    await submitForm('/register', ACCOUNT);

    await submitForm('/reset-password', { email: ACCOUNT.email, password: 'second password' });

    expect((await signIn(ACCOUNT.email, 'second password')).status).toBe(200);
  });

  it('deletes an account', async () => {
    const { submitForm, signIn } = await startServerWithWebsite();
    await submitForm('/register', ACCOUNT).expect(200);

    await submitForm('/delete-account', ACCOUNT);

    expect((await signIn(ACCOUNT.email, ACCOUNT.password)).status).toBe(401);
  });

  it('keeps an account when its deletion has the wrong password', async () => {
    const { submitForm, signIn } = await startServerWithWebsite();
    await submitForm('/register', ACCOUNT);

    await submitForm('/delete-account', { ...ACCOUNT, password: 'wrong password' });

    expect((await signIn(ACCOUNT.email, ACCOUNT.password)).status).toBe(200);
  });
});

describe('fake website checkout', () => {
  it('awards 5 points for each whole pound paid', async () => {
    const { context, browser, fetchAsCustomer } = await startServerWithWebsite();
    const { checkoutPath } = createCheckout(context, { priceMinor: 2050, pointsToRedeem: 500 });

    await browser.post(`${checkoutPath}/pay`);

    expect((await fetchAsCustomer('/me')).pointsBalance).toBe(75);
  });

  it('awards points once when Pay is pressed twice', async () => {
    const { context, browser, fetchAsCustomer } = await startServerWithWebsite();
    const { checkoutPath } = createCheckout(context, { priceMinor: 1000 });

    await Promise.all([browser.post(`${checkoutPath}/pay`), browser.post(`${checkoutPath}/pay`)]);

    expect((await fetchAsCustomer('/me')).pointsBalance).toBe(50);
  });

  it('completes an order whose total is £0.00', async () => {
    const { context, browser, fetchAsCustomer } = await startServerWithWebsite();
    const { checkoutPath } = createCheckout(context, { priceMinor: 300, pointsToRedeem: 300 });

    await browser.post(`${checkoutPath}/pay`);

    expect((await fetchAsCustomer('/orders')).items).toMatchObject([
      { status: 'paid', totalMinor: 0 },
    ]);
  });

  it('cancels an order', async () => {
    const { context, browser, fetchAsCustomer } = await startServerWithWebsite();
    const { orderId, checkoutPath } = createCheckout(context, { priceMinor: 1000 });

    await browser.post(`${checkoutPath}/cancel`);

    expect((await fetchAsCustomer(`/orders/${orderId}`)).status).toBe('cancelled');
  });

  it.each(['pay', 'cancel'])('links back to the app after "%s"', async (action) => {
    const { context, browser } = await startServerWithWebsite();
    const { orderId, checkoutPath } = createCheckout(context, { priceMinor: 1000 });
    await browser.post(`${checkoutPath}/${action}`);

    const link = load((await browser.get(checkoutPath)).text)('a:contains("Return to the app")');

    expect(link.attr('href')).toBe(`fernstone://checkout-result?orderId=${orderId}`);
  });

  it('says that the checkout of an unknown token has closed', async () => {
    const { browser } = await startServerWithWebsite();

    expect((await browser.get('/checkout/unknown')).text).toContain('This checkout has closed');
  });
});

describe('fake website pages', () => {
  it.each(['registration', 'passwordReset', 'accountDeletion', 'contact', 'returns', 'privacy'])(
    'serves the default %s link of the shop settings',
    async (linkName) => {
      const { guestClient, browser } = await startServerWithWebsite();
      const url = (await guestClient.get('/shop-settings')).body[`${linkName}Url`];

      expect((await browser.get(new URL(url).pathname)).status).toBe(200);
    },
  );

  it('serves every stylesheet and icon that a page links', async () => {
    const { browser } = await startServerWithWebsite();
    const links = load((await browser.get('/')).text)('link').toArray();

    const responses = await Promise.all(links.map((link) => browser.get(link.attribs.href)));

    expect(new Set(responses.map((response) => response.status))).toEqual(new Set([200]));
  });
});
