import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import type { Basket } from '@/api/generated/endpoints';
import { BrowseShopButton } from '@/components/shop/BrowseShopButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectRequestedQtyByLineId } from '@/store/shop/basketEditsSlice';
import { applyLineEdits } from '@/utils/basket';
import { AwardedPrizeList } from './AwardedPrizeList';
import { BasketLineList } from './BasketLineList';
import { BasketTotals } from './BasketTotals';
import { CheckoutBar } from './CheckoutBar';
import { PendingOrderNotice } from './PendingOrderNotice';
import { PointsCard } from './PointsCard';

interface BasketContentProps {
  basket: Basket;
  onRefresh: () => unknown;
}

export function BasketContent({ basket, onRefresh }: BasketContentProps): ReactNode {
  const lines = applyLineEdits(basket.lines, useAppSelector(selectRequestedQtyByLineId));

  if (lines.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <OfflineBanner />
        <AwardedPrizeList basketLines={basket.lines} />
        <EmptyState
          icon={ShoppingBasket}
          title="Your basket is empty"
          message="Pieces you add, and any you claim in a live sale, will wait for you here."
        >
          <BrowseShopButton />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <OfflineBanner detail="Reconnect to check out." />
        {basket.pendingOrder && <PendingOrderNotice order={basket.pendingOrder} />}
        <BasketLineList lines={lines} />
        <AwardedPrizeList basketLines={basket.lines} />
        {basket.maxRedeemablePoints > 0 && <PointsCard basket={basket} />}
        <BasketTotals basket={basket} />
        {basket.checkoutBlocker?.code === 'PAID_LINE_REQUIRED' && (
          <BrowseShopButton variant="secondary" />
        )}
      </ScrollContent>
      <CheckoutBar basket={basket} />
    </>
  );
}
