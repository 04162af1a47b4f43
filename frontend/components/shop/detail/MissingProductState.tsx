import type { ReactNode } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { useBasket } from '@/hooks/useBasket';
import { isOrdinaryLine } from '@/utils/basket';
import { ProductSkeleton } from './ProductSkeleton';
import { ReservedProductState } from './ReservedProductState';
import { UnavailableProductState } from './UnavailableProductState';

interface MissingProductStateProps {
  productId: string;
  isUnavailable: boolean;
  error: unknown;
  onRetry: () => unknown;
}

export function MissingProductState({
  productId,
  isUnavailable,
  error,
  onRetry,
}: MissingProductStateProps): ReactNode {
  const reservedLine = useBasket()?.lines.find(
    (line) => line.productId === productId && !isOrdinaryLine(line) && !line.isSoldOut,
  );
  if (isUnavailable && reservedLine) return <ReservedProductState line={reservedLine} />;
  if (isUnavailable) return <UnavailableProductState />;
  if (error)
    return <ErrorState title="We couldn’t load this piece" error={error} onRetry={onRetry} />;
  return <ProductSkeleton />;
}
