import { describe, expect, it } from 'vitest';
import { parseDeliveryFile } from '../../src/admin/products/import/deliveryFile.ts';

const HEADER = 'Code,Title,Price,Stock';
const CSV = `${HEADER}\r\nA1,Géode,£12.50,3\r\n`;

function parseText(text) {
  return parseDeliveryFile(Buffer.from(text));
}

function parseRow({ code = 'A1', title = 'Geode', price = '1', stock = '1', time = '' }) {
  return parseText(
    `Code;Title;Price;Stock;Public from\n${[code, title, price, stock, time].join(';')}`,
  );
}

describe('a delivery file', () => {
  it.each([
    ['UTF-8', Buffer.from(CSV)],
    ['a byte-order mark', Buffer.from(`\ufeff${CSV}`)],
    ['invisible characters', Buffer.from(CSV.replace('Géode', '\u200bGéode\0'))],
    ['semicolons', Buffer.from(CSV.replaceAll(',', ';'))],
    ['a title row and blank rows', Buffer.from(`Delivery,,,\n\n${CSV},,,\n`)],
    ['other headings', Buffer.from(CSV.replace(HEADER, '"sku", NAME ,Price (£),qty'))],
  ])('is read with %s', (_name, bytes) => {
    expect(parseDeliveryFile(bytes)).toMatchObject({
      errors: [],
      rows: [{ values: { code: 'A1', title: 'Géode', priceMinor: 1250, stock: 3 } }],
    });
  });

  it.each([
    ['Windows-1252', Buffer.from(CSV, 'latin1')],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ])('is refused in %s, with the cause and the fix', (_name, bytes) => {
    expect(() => parseDeliveryFile(bytes)).toThrow(/isn’t saved as UTF-8.+save it as “CSV UTF-8”/);
  });

  it('numbers rows as a spreadsheet does', () => {
    const { errors } = parseText(`March\n\n${HEADER}\nA1,"Two\nlines",1,1\n\nA2,Geode,free,1`);

    expect(errors).toMatchObject([{ rowNumber: 6, field: 'priceMinor' }]);
  });

  it('refuses a row that an unquoted comma has shifted', () => {
    const { errors } = parseText(`${HEADER},Description\nA1,Geode,12,50,3,`);

    expect(errors).toMatchObject([{ rowNumber: 2, field: null }]);
  });

  it.each([
    ['is empty', '', 'could not find the headings'],
    ['has only headings', HEADER, 'no pieces below the headings'],
    ['lacks a required column', 'Code,Title,Stock\nA1,Geode,1', 'a column headed “Price”'],
    ['repeats a column', `${HEADER},Qty\nA1,Geode,1,1,2`, '“Stock” and “Qty” could both be'],
    ['has an unclosed quote', `${CSV}A2,"Geode,1,1`, 'Row 3 has a stray quotation mark'],
    ['has 5,001 rows', HEADER + '\nA1,Geode,1,1'.repeat(5001), 'more than 5,000 rows'],
  ])('is refused if it %s', (_name, text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });
});

describe('a delivery cell', () => {
  it.each([
    ['12,50', 1250],
    ['12.5 GBP', 1250],
    ['£1,250', 125_000],
    ['1.250,50', 125_050],
    ['1\u00a0250,50 £', 125_050],
  ])('reads the price %s', (price, expectedPriceMinor) => {
    expect(parseRow({ price }).rows[0].values.priceMinor).toBe(expectedPriceMinor);
  });

  it.each([
    ['03/02/2027 19:00', '2027-02-03T19:00'],
    ['3.2.27', '2027-02-03T00:00'],
    ['03-Feb-27 7.30 pm', '2027-02-03T19:30'],
    ['Thursday 3rd June 2027 at 7pm', '2027-06-03T18:00'],
    ['2027-06-03 19:00:00', '2027-06-03T18:00'],
    ['2027-06-03T19:00:00Z', '2027-06-03T19:00'],
  ])('reads the time %s', (time, expectedUtcTime) => {
    expect(parseRow({ time }).rows[0].values.publicFrom).toBe(`${expectedUtcTime}:00.000Z`);
  });

  it.each([
    [{ price: '1.250' }, 'pounds and pence'],
    [{ price: '$12' }, 'pounds and pence'],
    [{ stock: '1.000' }, 'whole number'],
    [{ time: '01/13/2027' }, 'day, month, year'],
    [{ time: '46402' }, 'day, month, year'],
    [{ time: '31/10/2027 01:30' }, 'happens twice'],
    [{ code: '5.06E+12' }, 'shortened this code'],
    [{ code: 'NEW' }, 'a different code'],
    [{ title: 'Healing wand' }, 'health claim'],
  ])('refuses %o', (cells, expectedMessage) => {
    expect(parseRow(cells).errors).toMatchObject([
      { message: expect.stringContaining(expectedMessage) },
    ]);
  });
});
