import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { ProductSkeleton } from './ProductSkeleton';
import { UnavailableProductState } from './UnavailableProductState';

interface MissingProductStateProps {
  isUnavailable: boolean;
  error: unknown;
  onRetry: () => unknown;
}

export function MissingProductState({
  isUnavailable,
  error,
  onRetry,
}: MissingProductStateProps): ReactNode {
  if (isUnavailable) return <UnavailableProductState />;
  if (error)
    return <ErrorState title="We couldn’t load this piece" error={error} onRetry={onRetry} />;
  return <ProductSkeleton />;
}
