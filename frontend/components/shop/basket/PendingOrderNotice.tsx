import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { PendingOrder } from '@/api/generated/endpoints';
import { Notice } from '@/components/ui/Notice';
import { formatTime } from '@/utils/dateFormatting';

interface PendingOrderNoticeProps {
  order: PendingOrder;
}

export function PendingOrderNotice({ order }: PendingOrderNoticeProps): ReactNode {
  const message = order.matchesBasket
    ? `Order ${order.number} is waiting for payment. We’re holding it until ${formatTime(new Date(order.expiresAt))}.`
    : `Your basket has changed, so checking out replaces unpaid order ${order.number}.`;
  return <Notice tone="warning" icon={Clock} message={message} />;
}
