import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useGetLatestDeliveryQuery } from '@/api/shopApi';
import { SearchField } from '@/components/ui/SearchField';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { selectWishedCrystalIds } from '@/store/collection/wishlistSlice';
import { buildProductQuery, type QuickFilterId } from '@/utils/productFilters';
import { DeliveryBanner } from './DeliveryBanner';
import { EarlyAccessPrompt } from './EarlyAccessPrompt';
import { NoProductsState } from './NoProductsState';
import { ProductGrid } from './ProductGrid';
import { QuickFilterBar } from './QuickFilterBar';

const SEARCH_DEBOUNCE_MS = 250;

/** The search field, the quick filters, the latest delivery and the products. */
export function ProductBrowser(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [filterIds, setFilterIds] = useState<QuickFilterId[]>([]);
  const debouncedSearchText = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);
  const wishedCrystalIds = useAppSelector(selectWishedCrystalIds);
  const deliveryQuery = useGetLatestDeliveryQuery();
  const delivery = deliveryQuery.currentData?.delivery;
  const query = buildProductQuery(debouncedSearchText, filterIds, wishedCrystalIds);
  const isFiltered = query === null || Object.keys(query).length > 0;
  const filteredEmptyReason = query ? 'noMatches' : 'emptyWishlist';

  function clearFilters(): void {
    setSearchText('');
    setFilterIds([]);
  }

  return (
    <ProductGrid
      query={query}
      onRefresh={deliveryQuery.refetch}
      header={
        <View className="gap-3">
          <View className="-mb-1 gap-1.5">
            <SearchField label="Search the shop" value={searchText} onChangeText={setSearchText} />
            <QuickFilterBar selectedIds={filterIds} onChange={setFilterIds} />
          </View>
          {!isFiltered && delivery && <DeliveryBanner delivery={delivery} />}
          {!isFiltered && <EarlyAccessPrompt />}
        </View>
      }
      emptyState={
        <NoProductsState
          reason={isFiltered ? filteredEmptyReason : 'emptyShop'}
          onClear={clearFilters}
        />
      }
    />
  );
}
