import type { ReactNode } from 'react';
import type { Order } from '@/api/generated/endpoints';
import { HeroCard } from '@/components/ui/HeroCard';
import { Text } from '@/components/ui/Text';
import { formatFullDate } from '@/utils/dateFormatting';
import { describeOrderStatus } from '@/utils/orders';
import { OrderProgress } from './OrderProgress';

interface OrderHeroProps {
  order: Order;
}

export function OrderHero({ order }: OrderHeroProps): ReactNode {
  const { title, message } = describeOrderStatus(order);
  return (
    <HeroCard hasMotif={false} className="gap-1">
      <Text variant="overline" color="accent">
        {order.number} · {formatFullDate(new Date(order.placedAt))}
      </Text>
      <Text role="heading" variant="heading" color="onHero">
        {title}
      </Text>
      <Text color="onHeroMuted">{message}</Text>
      <OrderProgress order={order} />
    </HeroCard>
  );
}
