import { describe, expect, it } from 'vitest';
import { findPrize } from '../../src/services/prizes/prize.service.ts';
import { getShopSettings } from '../../src/services/shopSettings.service.ts';
import { findWeeklyPrizeProduct } from '../../src/services/games/weeklyPrize.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { listAuditDescriptions } from './support/adminServer.ts';
import { CURRENT_WEEK_KEY, startGamesAdminServer } from './support/gamesAdminServer.ts';

async function startServerWithProduct() {
  const server = await startGamesAdminServer();
  const product = createProduct(server.context, { title: 'Geode' });
  const chooseProduct = (path, { id } = product) =>
    server.submitPage(path, 'Use this piece', { productId: id });
  return { ...server, product, chooseProduct, customer: createCustomer(server.context) };
}

describe('the weekly prize', () => {
  it('appears in the planner once it is chosen', async () => {
    const { browser, chooseProduct } = await startServerWithProduct();

    await chooseProduct(`weeks/${CURRENT_WEEK_KEY}/prize`);

    expect((await browser.open('/admin/games')).getRows('Weeks')[0]).toContain(
      '4 Jan to 10 Jan This week Geode',
    );
  });

  it('can be cleared', async () => {
    const { context, chooseProduct } = await startServerWithProduct();
    const page = await chooseProduct(`weeks/${CURRENT_WEEK_KEY}/prize`);

    await page.submit('Clear');

    expect(findWeeklyPrizeProduct(context, CURRENT_WEEK_KEY)).toBeNull();
  });

  it('cannot be opened for a closed week', async () => {
    const { browser } = await startGamesAdminServer();

    expect((await browser.open('/admin/games/weeks/2026-W53/prize')).text).toContain(
      'That week is over',
    );
  });
});

it('sets the streak gift', async () => {
  const { context, product, chooseProduct } = await startServerWithProduct();

  await chooseProduct('streak-gift');

  expect(getShopSettings(context).streakPrizeProductId).toBe(product.id);
});

describe('an awarded prize', () => {
  it('is linked from the planner while it has no product', async () => {
    const { context, browser, customer, product } = await startServerWithProduct();
    createPrize(context, customer, null);
    createPrize(context, customer, product);

    const page = await (await browser.open('/admin/games')).followLink('Choose now');

    expect(page.getRows('Prizes')).toEqual([expect.stringContaining('Needs a piece')]);
  });

  it('is assigned a product', async () => {
    const { context, customer, product, chooseProduct } = await startServerWithProduct();
    const prize = createPrize(context, customer, null);

    await chooseProduct(`prizes/${prize.id}`);

    expect(findPrize(context, prize.id).productId).toBe(product.id);
  });

  it('has its substitution audited', async () => {
    const { context, customer, product, chooseProduct } = await startServerWithProduct();
    const prize = createPrize(context, customer, product);

    await chooseProduct(`prizes/${prize.id}`, createProduct(context, { title: 'Tower' }));

    expect(listAuditDescriptions(context, 'stock')).toEqual([
      'Swapped a prize from Geode to Tower',
    ]);
  });

  it('refuses a sold-out product', async () => {
    const { context, customer, chooseProduct } = await startServerWithProduct();
    const prize = createPrize(context, customer, null);

    const page = await chooseProduct(`prizes/${prize.id}`, createProduct(context, { stock: 0 }));

    expect(page.getFieldError('productId')).toBe('This piece has sold out.');
  });

  it('is redeemed when it is marked as posted', async () => {
    const { context, customer, product, submitPage } = await startServerWithProduct();
    const prize = createPrize(context, customer, product);

    await submitPage(`prizes/${prize.id}`, 'Mark as posted');

    expect(findPrize(context, prize.id).status).toBe('redeemed');
  });
});
