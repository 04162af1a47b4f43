import { subDays } from 'date-fns/subDays';
import type { ListProductsApiArg, Product } from '@/api/generated/endpoints';
import { normalizeSearchText, splitSearchWords } from './searchText';

const BUDGET_PRICE_MINOR = 2000;
const NEW_PRODUCT_DAYS = 14;
const PLURAL_PATTERN = /^(.{3,})s$/;

export type ProductQuery = Omit<ListProductsApiArg, 'cursor'>;

export const QUICK_FILTERS = [
  { id: 'new', label: 'New in' },
  { id: 'inStock', label: 'In stock' },
  { id: 'budget', label: `Under £${BUDGET_PRICE_MINOR / 100}` },
  { id: 'wishlist', label: 'On my wishlist' },
] as const;

export type QuickFilterId = (typeof QUICK_FILTERS)[number]['id'];

/** Returns null if nothing can match, because the wishlist filter is on and the wishlist is empty. */
export function buildProductQuery(
  searchText: string,
  filterIds: QuickFilterId[],
  wishedCrystalIds: string[],
): ProductQuery | null {
  const query: ProductQuery = {};
  if (searchText.trim()) query.search = searchText.trim();
  if (filterIds.includes('new')) query.newOnly = true;
  if (filterIds.includes('inStock')) query.inStockOnly = true;
  if (filterIds.includes('budget')) query.priceBelowMinor = BUDGET_PRICE_MINOR;
  if (!filterIds.includes('wishlist')) return query;
  return wishedCrystalIds.length > 0 ? { ...query, crystalId: wishedCrystalIds.join() } : null;
}

function matchesSearch({ title, crystalId, deliveryName }: Product, search: string): boolean {
  const productText = normalizeSearchText([title, crystalId, deliveryName].join(' '));
  return splitSearchWords(search).every((word) =>
    productText.includes(word.replace(PLURAL_PATTERN, '$1')),
  );
}

/** Applies `query` on the device, for use until the server answers. */
export function filterProducts(products: Product[], query: ProductQuery, now: Date): Product[] {
  const { search, crystalId, deliveryName, priceBelowMinor, inStockOnly, newOnly } = query;
  return products.filter(
    (product) =>
      (!search || matchesSearch(product, search)) &&
      (!crystalId || crystalId.split(',').some((id) => id === product.crystalId)) &&
      (!deliveryName || product.deliveryName === deliveryName) &&
      (!priceBelowMinor || product.priceMinor < priceBelowMinor) &&
      (!inStockOnly || !product.isSoldOut) &&
      (!newOnly || new Date(product.earlyAccessFrom) >= subDays(now, NEW_PRODUCT_DAYS)),
  );
}
