import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { RetryNotice } from '@/components/ui/RetryNotice';
import type { ProductList } from '@/hooks/useProductList';
import { ProductGridSkeleton } from './ProductGridSkeleton';

interface ProductGridFooterProps {
  list: ProductList;
  emptyState: ReactNode;
  endState: ReactNode;
}

/** The loading, error, empty or end state that follows the loaded products, if any. */
export function ProductGridFooter({
  list,
  emptyState,
  endState,
}: ProductGridFooterProps): ReactNode {
  const { products, error, hasNextPage, loadNextPage, refreshProducts } = list;

  if (!products && error) {
    return <ErrorState title="We couldn’t load the shop" error={error} onRetry={refreshProducts} />;
  }
  if (!products) return <ProductGridSkeleton cardCount={6} />;
  if (products.length === 0) return emptyState;
  if (!hasNextPage) return endState;
  if (!error) return <ProductGridSkeleton cardCount={2} />;
  return <RetryNotice message="We couldn’t load more pieces." onRetry={loadNextPage} />;
}
