import { useRouter } from 'expo-router';
import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactNode } from 'react';
import { convertToApiError } from '@/api/apiError';
import { OrderSkeleton } from '@/components/shop/OrderSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';

interface MissingOrderStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function MissingOrderState({ error, onRetry }: MissingOrderStateProps): ReactNode {
  const router = useRouter();

  if (!error) return <OrderSkeleton />;
  if (convertToApiError(error).status !== 404) {
    return <ErrorState title="We couldn’t load this order" error={error} onRetry={onRetry} />;
  }

  return (
    <EmptyState
      icon={PackageSearch}
      title="We can’t find that order"
      message="It may belong to another account."
    >
      <Button label="See your orders" onPress={() => router.dismissTo('/orders')} />
    </EmptyState>
  );
}
