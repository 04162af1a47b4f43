import { buildProduct } from '@/test/support/shopFactories';
import { buildProductQuery, filterProducts } from '@/utils/productFilters';

const NOW = new Date('2027-01-20T12:00:00Z');

describe('buildProductQuery', () => {
  it('treats a blank search as no search', () => {
    expect(buildProductQuery('  ', [], [])).toStrictEqual({});
  });

  it('combines every filter', () => {
    const filterIds = ['new', 'inStock', 'budget', 'wishlist'];

    expect(buildProductQuery(' tower ', filterIds, ['amethyst', 'citrine'])).toEqual({
      search: 'tower',
      newOnly: true,
      inStockOnly: true,
      priceBelowMinor: 2000,
      crystalId: 'amethyst,citrine',
    });
  });

  it('matches nothing for an empty wishlist', () => {
    expect(buildProductQuery('', ['wishlist'], [])).toBeNull();
  });
});

describe('filterProducts', () => {
  it.each([
    [{ search: 'TUMBLES tigers' }, { title: 'Tiger’s eye tumble' }, { title: 'Jade tumble' }],
    [{ search: 's' }, { title: 'Jade sphere' }, { title: 'Jade tumble' }],
    [{ crystalId: 'jade,opal' }, { crystalId: 'opal' }, { crystalId: 'opalite' }],
    [{ deliveryName: 'India' }, { deliveryName: 'India' }, { deliveryName: null }],
    [{ priceBelowMinor: 2000 }, { priceMinor: 1999 }, { priceMinor: 2000 }],
    [{ inStockOnly: true }, { stock: 1 }, { stock: 0 }],
    [
      { newOnly: true },
      { earlyAccessFrom: '2027-01-07T12:00:00Z' },
      { earlyAccessFrom: '2027-01-05T12:00:00Z' },
    ],
  ])('applies %j', (query, matchingFields, otherFields) => {
    const matchingProduct = buildProduct(matchingFields);

    const products = filterProducts([matchingProduct, buildProduct(otherFields)], query, NOW);

    expect(products).toEqual([matchingProduct]);
  });
});
