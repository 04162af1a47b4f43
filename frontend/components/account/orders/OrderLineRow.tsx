import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Order, OrderLine } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { formatMoney } from '@/utils/money';
import { createCollectionPrefill, isOrderPaid } from '@/utils/orders';

interface OrderLineRowProps {
  order: Order;
  line: OrderLine;
}

export function OrderLineRow({ order, line }: OrderLineRowProps): ReactNode {
  const router = useRouter();
  const isTextLarge = useIsTextLarge();
  return (
    <View className="gap-3 p-3.5">
      <View
        accessible
        className={clsx('flex-row items-center justify-end gap-x-3', isTextLarge && 'flex-wrap')}
      >
        <ProductImage product={line} className="h-14 w-14 rounded-xl" />
        <View className={clsx('items-start gap-1', isTextLarge ? 'grow basis-2/3' : 'flex-1')}>
          <Text variant="bodyStrong" className="leading-5">
            {line.title}
          </Text>
          {line.qty > 1 && (
            <Text variant="caption" color="foregroundMuted">
              {line.qty} × {formatMoney(line.unitPriceMinor)}
            </Text>
          )}
          {line.source === 'live' && <Tag label="Live sale" tone="neutral" icon={Radio} />}
          {line.source === 'prize' && <Tag label="Free gift" icon={Gift} />}
        </View>
        <Text variant="bodyStrong">{formatMoney(line.qty * line.unitPriceMinor)}</Text>
      </View>
      {isOrderPaid(order) && (
        <TextButton
          label="Add to my collection"
          accessibilityLabel={`Add to my collection, ${line.title}`}
          className="rounded-control bg-accent-surface px-3"
          onPress={() =>
            router.navigate({
              pathname: '/collection/edit',
              params: createCollectionPrefill(order, line),
            })
          }
        />
      )}
    </View>
  );
}
