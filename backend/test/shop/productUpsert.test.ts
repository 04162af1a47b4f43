import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { requireProduct, upsertProduct } from '../../src/services/products/product.service.ts';
import { getImageUrl, storeProductImage } from '../../src/services/media/publicImage.service.ts';
import { getVisibleProduct } from '../../src/services/products/visibleProduct.service.ts';
import { buildJpeg } from '../support/imageFactory.ts';
import { buildProductInput, createProduct, updateProduct } from '../support/productFactory.ts';
import { createTestContext, startTestServer } from '../support/testServer.ts';
import { adjustWebsiteStock, getTimeAfter } from './support/shopState.ts';

describe('product upsert', () => {
  it('applies stock only to a new product', () => {
    const context = createTestContext();
    const product = createProduct(context, { stock: 3 });

    expect(updateProduct(context, product, { stock: 50 }).stockOnHand).toBe(3);
  });

  it('ignores an upsert older than the stored state', () => {
    const context = createTestContext();
    const { id } = createProduct(context, { title: 'Current' });
    const staleInput = buildProductInput(context, { id, title: 'Stale' });

    const product = upsertProduct(context, staleInput, getTimeAfter(context, { seconds: -1 }));

    expect(product.title).toBe('Current');
  });

  it('keeps the fields that an upsert omits', () => {
    const context = createTestContext();
    const fields = { description: 'Deep purple.', imageIds: ['upload'], isOneOfAKind: true };
    const product = createProduct(context, { stock: 1, ...fields });

    expect(updateProduct(context, product, { priceMinor: 5 })).toMatchObject(fields);
  });

  it('treats a product that arrives as one unit as one of a kind', () => {
    const context = createTestContext();

    expect(createProduct(context, { stock: 1 }).isOneOfAKind).toBe(true);
  });

  it('does not call the last of many units one of a kind', () => {
    const context = createTestContext();
    const product = createProduct(context, { stock: 1 });

    adjustWebsiteStock(context, product, 5);
    adjustWebsiteStock(context, product, -5);

    expect(requireProduct(context, product.id).isOneOfAKind).toBe(false);
  });
});

describe('product images', () => {
  it('gives a product without images no thumbnail', () => {
    const context = createTestContext();

    const product = getVisibleProduct(context, null, createProduct(context).id);

    expect(product).toMatchObject({ imageUrls: [], thumbnailUrl: null });
  });

  it('lists staff uploads before the website’s images', () => {
    const context = createTestContext();
    const websiteUrl = 'https://example.com/piece.jpg';
    const { id } = createProduct(context, { imageIds: ['upload'], imageUrls: [websiteUrl] });

    const { imageUrls } = getVisibleProduct(context, null, id);

    expect(imageUrls).toEqual([getImageUrl(context, 'upload'), websiteUrl]);
  });

  it('serves an upload at the size of a product card', async () => {
    const { context, origin } = await startTestServer();
    const imageId = await storeProductImage(context, await buildJpeg({ width: 900, height: 600 }));
    const { id } = createProduct(context, { imageIds: [imageId] });
    const { pathname } = new URL(getVisibleProduct(context, null, id).thumbnailUrl);

    const image = await (await fetch(origin + pathname)).arrayBuffer();

    expect(await sharp(image).metadata()).toMatchObject({ width: 560, height: 560 });
  });
});
