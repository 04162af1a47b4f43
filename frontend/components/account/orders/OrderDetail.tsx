import type { ReactNode } from 'react';
import { WebsiteLinkRow } from '@/components/account/WebsiteLinkRow';
import { TotalsTable } from '@/components/shop/TotalsTable';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useOrder } from '@/hooks/useOrder';
import { MissingOrderState } from './MissingOrderState';
import { OrderHero } from './OrderHero';
import { OrderLineRow } from './OrderLineRow';
import { ResumeCheckoutBar } from './ResumeCheckoutBar';

interface OrderDetailProps {
  orderId: string;
}

export function OrderDetail({ orderId }: OrderDetailProps): ReactNode {
  const { order, error, refetch } = useOrder(orderId);

  if (!order) {
    return (
      <ScrollContent>
        <MissingOrderState error={error} onRetry={refetch} />
      </ScrollContent>
    );
  }

  return (
    <>
      <ScrollContent onRefresh={refetch}>
        <OfflineBanner detail="This may be out of date." />
        <OrderHero order={order} />
        {order.lines.length > 0 && (
          <ListGroup>
            {order.lines.map((line) => (
              <OrderLineRow key={line.id} order={order} line={line} />
            ))}
          </ListGroup>
        )}
        <Card className="gap-1 p-3.5">
          <TotalsTable
            subtotalMinor={order.subtotalMinor}
            pointsDiscountMinor={order.pointsRedeemed}
            totalMinor={order.totalMinor}
          />
          <Text variant="caption" color="foregroundMuted">
            {order.origin === 'website'
              ? 'You ordered on our website, which has the full details.'
              : 'Not including any delivery charge.'}
          </Text>
        </Card>
        <SectionHeader title="Need a hand?" />
        <ListGroup>
          <WebsiteLinkRow linkName="contactUrl" />
          <WebsiteLinkRow linkName="returnsUrl" />
        </ListGroup>
      </ScrollContent>
      {order.status === 'pending' && order.origin === 'app' && (
        <ResumeCheckoutBar orderId={order.id} />
      )}
    </>
  );
}
