import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Basket } from '@/api/generated/endpoints';
import { useGetShopSettingsQuery } from '@/api/shopSettingsApi';
import { TotalsTable } from '@/components/shop/TotalsTable';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasPendingEdits } from '@/store/shop/basketEditsSlice';

interface BasketTotalsProps {
  basket: Basket;
}

/** The server's totals, dimmed while an edit makes them out of date. */
export function BasketTotals({ basket }: BasketTotalsProps): ReactNode {
  const hasPendingEdits = useAppSelector(selectHasPendingEdits);
  const deliveryNote = useGetShopSettingsQuery().data?.deliveryNote;
  return (
    <View className={clsx('gap-1 px-1 pt-1', hasPendingEdits && 'opacity-60')}>
      <TotalsTable
        subtotalMinor={basket.subtotalMinor}
        pointsDiscountMinor={basket.pointsToRedeem}
        totalMinor={basket.totalMinor}
      />
      {Boolean(deliveryNote) && (
        <Text variant="caption" color="foregroundMuted">
          {deliveryNote}
        </Text>
      )}
    </View>
  );
}
