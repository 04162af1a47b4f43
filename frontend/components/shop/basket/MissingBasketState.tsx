import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { BasketSkeleton } from './BasketSkeleton';

interface MissingBasketStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function MissingBasketState({ error, onRetry }: MissingBasketStateProps): ReactNode {
  if (error)
    return <ErrorState title="We couldn’t load your basket" error={error} onRetry={onRetry} />;
  return <BasketSkeleton />;
}
