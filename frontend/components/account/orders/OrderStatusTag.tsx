import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { OrderStatus } from '@/api/generated/endpoints';
import { Tag } from '@/components/ui/Tag';

const STATUS_TAGS = {
  pending: { label: 'Awaiting payment', tone: 'warning', icon: Clock },
  paid: { label: 'Paid', tone: 'accent', icon: Check },
  shipped: { label: 'Shipped', tone: 'success', icon: Truck },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: X },
} as const;

interface OrderStatusTagProps {
  status: OrderStatus;
}

export function OrderStatusTag({ status }: OrderStatusTagProps): ReactNode {
  return <Tag {...STATUS_TAGS[status]} />;
}
