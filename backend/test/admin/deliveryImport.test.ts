import { describe, expect, it } from 'vitest';
import { findProduct } from '../../src/services/products/product.service.ts';
import { adjustStock } from '../../src/services/stock/stockAdjustment.service.ts';
import { createCrystal } from '../support/crystalFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { listAuditDescriptions, startAdminServer } from './support/adminServer.ts';

const HEADER = 'Code,Title,Price,Stock,Crystal,Early access from,Public from';

async function previewFile(browser, text) {
  const page = await browser.open('/admin/products/import');
  return page.submit('Preview', { file: { fileName: 'brazil.csv', buffer: Buffer.from(text) } });
}

function previewRows(browser, ...rows) {
  return previewFile(browser, [HEADER, ...rows].join('\n'));
}

describe('the import preview', () => {
  it('writes nothing', async () => {
    const { context, browser } = await startAdminServer();

    const page = await previewRows(browser, 'A1,Geode,12.50,3');

    expect(page.getRows('Preview')).toEqual([expect.stringContaining('£12.50')]);
    expect(findProduct(context, 'A1')).toBeUndefined();
  });

  it.each([
    ['A2,Point,1.250,1', 'Row 3, Price 1.250 Enter pounds and pence, like 12.50.'],
    ['A2,Point,1,1,Amethist', 'Row 3, Crystal Amethist Use the stone’s name in the guide'],
    ['a1,Point,1,1', 'Row 3, Code a1 Row 2 has the same code'],
    [
      'A2,Point,1,1,,02/02/2027,01/02/2027',
      'Row 3, Early access from 02/02/2027 Early access must',
    ],
    ['A2,Point,1,1,,02/02/2027', 'Row 3, Public from Blank Enter when early access ends'],
  ])('names the row, value and fix for %s', async (row, expectedProblem) => {
    const { browser } = await startAdminServer();

    const page = await previewRows(browser, 'A1,Geode,12.50,3', row);

    expect(page.getRows('Problems')).toEqual([expect.stringContaining(expectedProblem)]);
  });

  it('refuses a stored code that has lost its leading zeros', async () => {
    const { context, browser } = await startAdminServer();
    createProduct(context, { id: '007' });

    const page = await previewRows(browser, '7,Geode,1,1');

    expect(page.getRows('Problems')).toEqual([expect.stringContaining('has the code 007')]);
  });

  it('marks the file field if the file is unusable', async () => {
    const { browser } = await startAdminServer();

    const page = await previewFile(browser, 'PK\u0003\u0004');

    expect(page.getFieldError('file')).toContain('save the file as “CSV UTF-8”');
  });

  it('accepts the template', async () => {
    const { context, browser } = await startAdminServer();
    createCrystal(context);
    const template = await browser.open('/admin/products/import/template');

    const page = await previewFile(browser, template.html);

    expect(page.getRows('Preview')).toEqual([expect.stringContaining('15 Jan 2027, 7 pm')]);
  });
});

describe('a confirmed import', () => {
  it('creates products, linked by a crystal’s alias', async () => {
    const { context, browser } = await startAdminServer();
    createCrystal(context, { aliases: ['Purple Quartz'] });
    const page = await previewRows(browser, 'A1,Geode,12.50,3,purple quartz');

    await page.submit('Import 1 piece');

    expect(findProduct(context, 'A1')).toMatchObject({ crystalId: 'amethyst', stockOnHand: 3 });
  });

  it('is audited', async () => {
    const { context, browser } = await startAdminServer();

    await (await previewRows(browser, 'A1,Geode,12.50,3')).submit('Import 1 piece');

    expect(listAuditDescriptions(context, 'stock')).toEqual([
      'Imported brazil.csv: 1 piece added, 0 updated',
    ]);
  });

  it('writes no row if one has become invalid since the preview', async () => {
    const { context, browser } = await startAdminServer();
    const page = await previewRows(browser, 'A1,Geode,12.50,3', '7,Point,1,1');
    createProduct(context, { id: '007' });

    await page.submit('Import 2 pieces');

    expect(findProduct(context, 'A1')).toBeUndefined();
  });

  it('does not double the stock when two previews are confirmed', async () => {
    const { context, browser } = await startAdminServer();
    const firstPage = await previewRows(browser, 'A1,Geode,12.50,3');
    const secondPage = await previewRows(browser, 'A1,Geode,12.50,3');

    await firstPage.submit('Import 1 piece');
    await secondPage.submit('Import 1 piece');

    expect(findProduct(context, 'A1').stockOnHand).toBe(3);
  });

  it('corrects a price without undoing a sale', async () => {
    const { context, browser } = await startAdminServer();
    await (await previewRows(browser, 'A1,Geode,12.50,3')).submit('Import 1 piece');
    adjustStock(context, { productId: 'A1', stockDelta: -2, type: 'websiteAdjustment' });

    await (await previewRows(browser, 'a1,Geode,14,3')).submit('Import 1 piece');

    expect(findProduct(context, 'A1')).toMatchObject({ priceMinor: 1400, stockOnHand: 1 });
  });

  it('keeps the stored values that the file omits', async () => {
    const { context, browser } = await startAdminServer();
    createProduct(context, { id: 'A1', title: 'Geode', description: '6 cm', isPublished: false });
    const product = findProduct(context, 'A1');

    await (await previewRows(browser, 'A1,Geode,14,3')).submit('Import 1 piece');

    expect(findProduct(context, 'A1')).toEqual({ ...product, priceMinor: 1400 });
  });
});
