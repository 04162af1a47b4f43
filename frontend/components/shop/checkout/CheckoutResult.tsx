import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OrderSkeleton } from '@/components/shop/OrderSkeleton';
import { ProductImage } from '@/components/shop/ProductImage';
import { TotalsTable } from '@/components/shop/TotalsTable';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { useOrder } from '@/hooks/useOrder';
import { formatMoney } from '@/utils/money';
import { CheckoutResultActions } from './CheckoutResultActions';
import { CheckoutResultHero } from './CheckoutResultHero';

interface CheckoutResultProps {
  orderId: string;
}

export function CheckoutResult({ orderId }: CheckoutResultProps): ReactNode {
  const { order, error, refetch } = useOrder(orderId);

  if (!order) {
    return (
      <ScrollContent>
        {error ? (
          <ErrorState title="We couldn’t check your payment" error={error} onRetry={refetch} />
        ) : (
          <OrderSkeleton />
        )}
      </ScrollContent>
    );
  }

  return (
    <>
      <ScrollContent onRefresh={refetch}>
        <OfflineBanner detail="This may be out of date." />
        <CheckoutResultHero order={order} />
        <ListGroup>
          {order.lines.map((line) => (
            <ListRow
              key={line.id}
              title={line.title}
              subtitle={
                line.qty > 1 ? `${line.qty} × ${formatMoney(line.unitPriceMinor)}` : undefined
              }
              leading={<ProductImage product={line} className="h-12 w-12 rounded-control" />}
              trailing={
                <Text variant="bodyStrong">{formatMoney(line.qty * line.unitPriceMinor)}</Text>
              }
            />
          ))}
        </ListGroup>
        <View className="gap-1 px-1">
          <TotalsTable
            subtotalMinor={order.subtotalMinor}
            pointsDiscountMinor={order.pointsRedeemed}
            totalMinor={order.totalMinor}
          />
          <Text variant="caption" color="foregroundMuted">
            Not including any delivery charge.
          </Text>
        </View>
      </ScrollContent>
      <CheckoutResultActions order={order} />
    </>
  );
}
