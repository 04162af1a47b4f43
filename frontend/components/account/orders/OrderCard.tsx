import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Order } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { formatFullDate } from '@/utils/dateFormatting';
import { formatMoney } from '@/utils/money';
import { OrderStatusTag } from './OrderStatusTag';

interface OrderCardProps {
  order: Order;
}

export function OrderCard({ order }: OrderCardProps): ReactNode {
  const router = useRouter();
  const isTextLarge = useIsTextLarge();
  const [firstLine, ...otherLines] = order.lines;
  return (
    <Card
      className="mb-3"
      onPress={() => router.navigate({ pathname: '/orders/[id]', params: { id: order.id } })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-b border-border px-3.5 py-2.5">
        <Text variant="captionStrong">{formatFullDate(new Date(order.placedAt))}</Text>
        <OrderStatusTag status={order.status} />
      </View>
      <View className="flex-row items-center gap-3 p-3.5">
        {firstLine ? (
          <ProductImage product={firstLine} className="h-16 w-16 rounded-xl" />
        ) : (
          <View className="h-16 w-16 items-center justify-center rounded-xl bg-accent-surface">
            <Icon icon={Globe} size={26} color="accentForeground" />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={3}>
            {firstLine?.title ?? 'Ordered on our website'}
          </Text>
          {otherLines.length > 0 && (
            <Text variant="caption" color="foregroundMuted">
              and {otherLines.length} more
            </Text>
          )}
          <Text variant="caption" color="foregroundMuted">
            <Text variant="captionStrong">{formatMoney(order.totalMinor)}</Text> · {order.number}
          </Text>
        </View>
        {!isTextLarge && <Icon icon={ChevronRight} size={18} color="foregroundMuted" />}
      </View>
    </Card>
  );
}
