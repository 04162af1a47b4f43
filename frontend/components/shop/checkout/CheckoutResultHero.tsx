import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Order } from '@/api/generated/endpoints';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeCheckoutResult } from '@/utils/checkoutResult';
import { isOrderPaid } from '@/utils/orders';

const STATUS_ICONS = { pending: Hourglass, paid: Check, shipped: Check, cancelled: X };

interface CheckoutResultHeroProps {
  order: Order;
}

export function CheckoutResultHero({ order }: CheckoutResultHeroProps): ReactNode {
  const { title, message } = describeCheckoutResult(order);
  const isPaid = isOrderPaid(order);
  return (
    <HeroCard className="items-center gap-1.5">
      <View className="mb-2 mt-1 rounded-full border border-white/20 p-1.5">
        <View className={clsx('rounded-full p-3.5', isPaid ? 'bg-accent' : 'bg-white/10')}>
          <Icon
            icon={STATUS_ICONS[order.status]}
            size={28}
            color={isPaid ? 'onAccent' : 'accent'}
          />
        </View>
      </View>
      <Text variant="overline" color="accent">
        Order {order.number}
      </Text>
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        color="onHero"
        className="text-center"
      >
        {title}
      </Text>
      <Text color="onHeroMuted" className="text-center">
        {message}
      </Text>
    </HeroCard>
  );
}
