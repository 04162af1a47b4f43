import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useListOrdersInfiniteQuery } from '@/api/shopApi';
import { PagedList } from '@/components/account/PagedList';
import { BrowseShopButton } from '@/components/shop/BrowseShopButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { OrderCard } from './OrderCard';

export function OrderList(): ReactNode {
  const ordersQuery = useListOrdersInfiniteQuery();
  return (
    <PagedList
      query={ordersQuery}
      renderItem={(order) => <OrderCard order={order} />}
      errorTitle="We couldn’t load your orders"
      emptyState={
        <EmptyState
          icon={Package}
          title="No orders yet"
          message="Whatever you order, here or on our website, will be listed here."
        >
          <BrowseShopButton />
        </EmptyState>
      }
    />
  );
}
