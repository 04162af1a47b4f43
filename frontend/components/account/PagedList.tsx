import type { InfiniteData } from '@reduxjs/toolkit/query';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { listPageItems, type Cursor } from '@/api/cursorPaging';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SCREEN_PADDING } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

interface PagedQuery<Item> {
  currentData?: InfiniteData<{ items: Item[]; nextCursor: Cursor }, Cursor>;
  error?: unknown;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => unknown;
}

interface PagedListProps<Item> {
  /** The result of an infinite query hook. */
  query: PagedQuery<Item>;
  renderItem: (item: Item, position: { isFirst: boolean; isLast: boolean }) => ReactElement;
  errorTitle: string;
  emptyState: ReactNode;
  header?: ReactElement;
  /** Refreshes the header's data on pull. */
  onRefresh?: () => unknown;
}

/** A virtualised list of a cursor-paged query, with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  errorTitle,
  emptyState,
  header,
  onRefresh,
}: PagedListProps<Item>): ReactNode {
  const { currentData, error, hasNextPage, fetchNextPage, refetch } = query;
  const paddingBottom = useBottomPadding();
  const refreshList = (): Promise<unknown> => Promise.all([refetch(), onRefresh?.()]);
  const refreshProps = usePullToRefresh(refreshList);
  const items = currentData ? listPageItems(currentData) : [];

  function renderFooter(): ReactNode {
    if (!currentData && error)
      return <ErrorState title={errorTitle} error={error} onRetry={refreshList} />;
    if (!currentData) return <ListSkeleton />;
    if (items.length === 0) return emptyState;
    if (!hasNextPage) return null;
    if (!error) return <ListSkeleton rowCount={2} />;
    return <RetryNotice message="We couldn’t load any more." onRetry={fetchNextPage} />;
  }

  return (
    <>
      <OfflineBanner
        detail={currentData && 'This may be out of date.'}
        className="mx-gutter mb-3"
      />
      {items.length === 0 ? (
        <ScrollContent onRefresh={refreshList}>
          <View className="grow">
            {header}
            {renderFooter()}
          </View>
        </ScrollContent>
      ) : (
        <FlashList
          data={items}
          renderItem={({ item, index }) =>
            renderItem(item, { isFirst: index === 0, isLast: index === items.length - 1 })
          }
          keyExtractor={(item) => item.id}
          ListHeaderComponent={header}
          ListFooterComponent={<View>{renderFooter()}</View>}
          onEndReached={hasNextPage && !error ? () => fetchNextPage() : undefined}
          onEndReachedThreshold={1}
          // The default would leave a new first row above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
          {...refreshProps}
        />
      )}
    </>
  );
}
