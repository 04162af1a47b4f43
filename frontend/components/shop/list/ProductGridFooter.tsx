import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import type { ProductList } from '@/hooks/useProductList';
import { ProductGridSkeleton } from './ProductGridSkeleton';

interface ProductGridFooterProps {
  list: ProductList;
  emptyState: ReactNode;
}

/** The loading, error or empty state that follows the loaded products, if any. */
export function ProductGridFooter({ list, emptyState }: ProductGridFooterProps): ReactNode {
  const { products, error, hasNextPage, loadNextPage, refreshProducts } = list;

  if (!products && error) {
    return <ErrorState title="We couldn’t load the shop" error={error} onRetry={refreshProducts} />;
  }
  if (!products) return <ProductGridSkeleton cardCount={6} />;
  if (products.length === 0) return emptyState;
  if (!hasNextPage) return null;
  if (!error) return <ProductGridSkeleton cardCount={2} />;
  return (
    <Notice
      tone="neutral"
      message="We couldn’t load more pieces."
      action={<TextButton label="Try again" onPress={loadNextPage} />}
    />
  );
}
