import { describe, expect, it } from 'vitest';
import {
  findProduct,
  requireProduct,
  upsertProduct,
} from '../../src/services/products/product.service.ts';
import { adjustStock } from '../../src/services/stock/stockAdjustment.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { buildJpeg } from '../support/imageFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import {
  buildProductInput,
  createEarlyAccessProduct,
  createProduct,
} from '../support/productFactory.ts';
import { listAuditDescriptions, MARKUP_TEXT, startAdminServer } from './support/adminServer.ts';

async function openProduct(overrides = {}) {
  const server = await startAdminServer();
  const product = createProduct(server.context, overrides);
  const page = await server.browser.open(`/admin/products/${product.id}`);
  return {
    ...server,
    product,
    page,
    readProduct: () => requireProduct(server.context, product.id),
  };
}

async function buildPhoto(background) {
  return { fileName: 'photo.jpg', buffer: await buildJpeg({ background }) };
}

describe('the product list', () => {
  it.each([
    ['On sale', 'Agate'],
    ['Early access', 'Beryl'],
    ['Sold out', 'Citrine'],
    ['Hidden', 'Dioptase'],
  ])('filters by the status %s', async (label, expectedTitle) => {
    const { context, browser } = await startAdminServer();
    createProduct(context, { title: 'Agate' });
    createEarlyAccessProduct(context, { title: 'Beryl' });
    createProduct(context, { title: 'Citrine', stock: 0 });
    createProduct(context, { title: 'Dioptase', isPublished: false });

    const page = await (await browser.open('/admin/products')).followLink(label);

    expect(page.getRows('Pieces')).toEqual([expect.stringContaining(expectedTitle)]);
  });

  it('escapes a title and a delivery name', async () => {
    const { browser, page } = await openProduct({ title: MARKUP_TEXT, deliveryName: MARKUP_TEXT });
    const deliveriesPage = await browser.open('/admin/products/deliveries');

    const pages = [page, deliveriesPage, await deliveriesPage.followLink(MARKUP_TEXT)];

    expect(pages.map(({ status, $ }) => [status, $('#injected').length])).toEqual(
      Array(3).fill([200, 0]),
    );
  });
});

describe('adding a product', () => {
  const values = { title: 'Citrine point', code: 'CIT-1', priceMinor: '£12.50', stock: '4' };

  it('stores its price, stock and photo', async () => {
    const { context, browser } = await startAdminServer();
    const page = await browser.open('/admin/products/new');

    await page.submit('Add piece', { ...values, photos: await buildPhoto('gold') });

    expect(findProduct(context, 'CIT-1')).toMatchObject({
      priceMinor: 1250,
      stockOnHand: 4,
      imageIds: [expect.any(String)],
    });
  });

  it('refuses a code that is in use', async () => {
    const { browser } = await openProduct({ id: 'cit-1', title: 'Citrine tower' });

    const page = await (await browser.open('/admin/products/new')).submit('Add piece', values);

    expect(page.getFieldError('code')).toBe('Citrine tower already has this code.');
  });
});

describe('editing a product', () => {
  it('changes nothing when the form is untouched', async () => {
    const { page, readProduct } = await openProduct({ crystalId: 'not-in-guide' });
    const product = readProduct();

    expect((await page.submit('Save changes')).message).toBe('Changes saved.');
    expect(readProduct()).toEqual(product);
  });

  it('reads times in the shop’s time zone', async () => {
    const { page, readProduct } = await openProduct();

    await page.submit('Save changes', { publicFrom: '2027-06-02T19:00' });

    expect(readProduct().publicFrom).toBe('2027-06-02T18:00:00.000Z');
  });

  it('refuses early access after the public time', async () => {
    const { page } = await openProduct();

    const result = await page.submit('Save changes', { earlyAccessFrom: '2027-06-02T19:00' });

    expect(result.getFieldError('earlyAccessFrom')).toContain('before the public time');
  });

  it.each(['title', 'description', 'deliveryName'])(
    'refuses a health claim in %s',
    async (name) => {
      const { page } = await openProduct();

      const result = await page.submit('Save changes', { [name]: 'Helps you sleep' });

      expect(result.getFieldError(name)).toContain('“Helps you sleep” reads as a health claim');
    },
  );

  it('accepts the trade name Golden Healer', async () => {
    const { page, readProduct } = await openProduct();

    await page.submit('Save changes', { title: 'Golden healer tower' });

    expect(readProduct().title).toBe('Golden healer tower');
  });

  it('applies after a website update that is dated in the future', async () => {
    const { context, page, product, readProduct } = await openProduct();
    upsertProduct(
      context,
      buildProductInput(context, { id: product.id }),
      '2027-01-08T12:03:00.000Z',
    );

    await page.submit('Save changes', { priceMinor: '20' });

    expect(readProduct().priceMinor).toBe(2000);
  });
});

describe('stock', () => {
  it.each([
    ['Save changes', {}, 7],
    ['Update stock', { qty: '2' }, 9],
  ])('keeps a sale when a stale page submits %s', async (label, values, expectedStock) => {
    const { context, page, product, readProduct } = await openProduct({ stock: 10 });
    adjustStock(context, { productId: product.id, stockDelta: -3, type: 'websiteAdjustment' });

    await page.submit(label, values);

    expect(readProduct().stockOnHand).toBe(expectedStock);
  });

  it('refuses to remove reserved units', async () => {
    const { context, page, product } = await openProduct({ stock: 3 });
    createOrder(context, createCustomer(context), product, 2);

    const result = await page.submit('Update stock', { direction: 'subtract', qty: '2' });

    expect(result.getFieldError('qty')).toContain('take off 1 at most');
  });

  it('is audited', async () => {
    const { context, page } = await openProduct();

    await page.submit('Update stock', { direction: 'subtract', qty: '1', note: 'Chipped' });

    expect(listAuditDescriptions(context, 'stock')).toEqual([
      'Took off 1 × Amethyst cluster: Chipped',
    ]);
  });
});

describe('product photos', () => {
  async function openProductWithPhotos() {
    const { page, readProduct } = await openProduct();
    const photos = [await buildPhoto('red'), await buildPhoto('blue')];
    return {
      page: await page.submit('Upload photos', { photos }),
      readProduct,
      imageIds: readProduct().imageIds,
    };
  }

  it('can change their cover', async () => {
    const { page, readProduct, imageIds } = await openProductWithPhotos();

    await page.submit('Make photo 2 the cover');

    expect(readProduct().imageIds).toEqual([imageIds[1], imageIds[0]]);
  });

  it('can be removed', async () => {
    const { page, readProduct, imageIds } = await openProductWithPhotos();

    await page.submit('Remove photo 1');

    expect(readProduct().imageIds).toEqual([imageIds[1]]);
  });

  it('must be images', async () => {
    const { page } = await openProduct();

    const result = await page.submit('Upload photos', {
      photos: { fileName: 'a.jpg', buffer: Buffer.from('text') },
    });

    expect(result.getFieldError('photos')).toContain('not a photo we can read');
  });
});

it('reschedules every product of a delivery', async () => {
  const { context, browser, guestClient } = await openProduct({ deliveryName: 'Peru' });
  createProduct(context, { deliveryName: 'Peru' });
  const { id } = createProduct(context, { deliveryName: 'India' });
  const page = await browser.open('/admin/products/deliveries/Peru');

  await page.submit('Save times', { publicFrom: '2027-02-01T19:00' });

  expect((await guestClient.get('/products')).body.items).toMatchObject([{ id }]);
});

it('searches within a delivery', async () => {
  const { context, browser } = await startAdminServer();
  createProduct(context, { title: 'Agate', deliveryName: 'Brazil' });
  createProduct(context, { title: 'Beryl', deliveryName: 'Brazil' });

  const page = await browser.open('/admin/products/deliveries/Brazil?search=beryl');

  expect(page.getFieldValue('search')).toBe('beryl');
  expect(page.getRows('Pieces')).toEqual([expect.stringContaining('Beryl')]);
});
