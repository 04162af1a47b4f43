import fc from 'fast-check';
import { formatPriceInput, MAX_PRICE_MINOR, parsePriceInput } from '@/utils/collection/priceInput';

it.each([
  ['12', 1200],
  ['£12.5', 1250],
  ['1,200.00', 120_000],
  ['1,200', 120_000],
  [' £ 12 ', 1200],
  ['12.', 1200],
  ['.5', 50],
  ['0', 0],
  ['19.99', 1999],
  ['50p', 50],
  ['£1.50p', 150],
  ['12 pounds', 1200],
  ['GBP 12', 1200],
  ['￡１２', 1200],
  ['', null],
  ['  ', null],
])('reads %j as %j pence', (priceText, amountMinor) => {
  expect(parsePriceInput(priceText)).toEqual({ amountMinor });
});

it.each([
  ['12,50', 'full stop for pence'],
  ['0,500', 'full stop for pence'],
  ['1.200,00', 'full stop for pence'],
  ['1.200', 'two digits'],
  ['-5', 'less than zero'],
  ['$12', 'in pounds'],
  ['1.50p', 'one amount'],
  ['12 50', 'one amount'],
  ['10-15', 'one amount'],
  ['1e3', 'one amount'],
  ['£', 'one amount'],
  ['.', 'one amount'],
  ['1000000.01', 'up to £1,000,000'],
])('refuses %j with a message about %j', (priceText, expectedText) => {
  expect(parsePriceInput(priceText)).toEqual({
    errorMessage: expect.stringContaining(expectedText),
  });
});

it('reads back every amount that it formats', () => {
  const property = fc.property(fc.nat(MAX_PRICE_MINOR), (amountMinor) => {
    expect(parsePriceInput(formatPriceInput(amountMinor))).toEqual({ amountMinor });
  });

  fc.assert(property, { seed: 20260501 });
});
