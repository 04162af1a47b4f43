import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useListBlockedCustomersInfiniteQuery } from '@/api/friendsApi';
import { PagedList } from '@/components/account/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { BlockedCustomerRow } from './BlockedCustomerRow';

export function BlockedCustomerList(): ReactNode {
  const query = useListBlockedCustomersInfiniteQuery();

  return (
    <PagedList
      query={query}
      renderItem={(customer) => <BlockedCustomerRow customer={customer} />}
      errorTitle="We couldn’t load this list"
      emptyState={
        <EmptyState
          icon={Ban}
          title="Nobody is blocked"
          message="To block someone, open the options beside their name in Friends."
        />
      }
    />
  );
}
