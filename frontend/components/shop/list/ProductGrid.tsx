import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { Product } from '@/api/generated/endpoints';
import { ProductCard } from '@/components/shop/ProductCard';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useProductList } from '@/hooks/useProductList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ProductQuery } from '@/utils/productFilters';
import { ProductGridFooter } from './ProductGridFooter';

const CELL_STYLE = { paddingHorizontal: CARD_GAP / 2, paddingBottom: CARD_GAP, flexGrow: 1 };

function renderCell({ item }: ListRenderItemInfo<Product>): ReactElement {
  return (
    <View style={CELL_STYLE}>
      <ProductCard product={item} />
    </View>
  );
}

interface ProductGridProps {
  query: ProductQuery | null;
  /** Scrolls away with the products. */
  header?: ReactElement;
  emptyState: ReactNode;
  /** Follows the last product. */
  endState?: ReactNode;
  /** Refreshes the header's data on pull. */
  onRefresh?: () => unknown;
}

export function ProductGrid({
  query,
  header,
  emptyState,
  endState,
  onRefresh,
}: ProductGridProps): ReactNode {
  const listRef = useRef<FlashListRef<Product>>(null);
  const isTextLarge = useIsTextLarge();
  const paddingBottom = useBottomPadding();
  const list = useProductList(query);
  const refreshProps = usePullToRefresh(() => Promise.all([list.refreshProducts(), onRefresh?.()]));
  useScrollToTop(listRef);

  return (
    <>
      <OfflineBanner detail={list.products && 'Showing saved pieces.'} className="mx-gutter mb-2" />
      <FlashList
        ref={listRef}
        data={list.products}
        renderItem={renderCell}
        keyExtractor={(product) => product.id}
        numColumns={isTextLarge ? 1 : 2}
        ListHeaderComponent={header && <View style={CELL_STYLE}>{header}</View>}
        ListFooterComponent={
          <View style={CELL_STYLE}>
            <ProductGridFooter list={list} emptyState={emptyState} endState={endState} />
          </View>
        }
        // After a failure the end is still in view, which would otherwise retry without pause.
        onEndReached={list.error ? undefined : list.loadNextPage}
        onEndReachedThreshold={1.5}
        // The default would keep the old first row in view when a wider search adds rows above it.
        maintainVisibleContentPosition={{ disabled: true }}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING - CARD_GAP / 2, paddingBottom }}
        {...refreshProps}
      />
    </>
  );
}
