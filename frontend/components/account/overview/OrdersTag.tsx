import type { ReactNode } from 'react';
import type { Order } from '@/api/generated/endpoints';
import { Tag } from '@/components/ui/Tag';
import { useServerClock } from '@/hooks/useServerClock';
import { countRecentShipments } from '@/utils/orders';

interface OrdersTagProps {
  orders: Order[];
}

/** Renders nothing unless an order is unpaid or has shipped recently. */
export function OrdersTag({ orders }: OrdersTagProps): ReactNode {
  const shippedCount = useServerClock((nowMs) => countRecentShipments(orders, new Date(nowMs)));
  const pendingCount = orders.filter((order) => order.status === 'pending').length;

  if (pendingCount > 0) return <Tag label={`${pendingCount} to pay`} tone="warning" />;
  return shippedCount > 0 && <Tag label={`${shippedCount} shipped`} tone="success" />;
}
