import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/utils/money';

const ROW_CLASSES = 'flex-row items-center justify-between gap-3';

interface TotalsTableProps {
  subtotalMinor: number;
  pointsDiscountMinor: number;
  totalMinor: number;
}

export function TotalsTable({
  subtotalMinor,
  pointsDiscountMinor,
  totalMinor,
}: TotalsTableProps): ReactNode {
  return (
    <View className="gap-1">
      <View accessible className={ROW_CLASSES}>
        <Text color="foregroundMuted">Subtotal</Text>
        <Text hasTabularFigures>{formatMoney(subtotalMinor)}</Text>
      </View>
      {pointsDiscountMinor > 0 && (
        <View accessible className={ROW_CLASSES}>
          <Text color="foregroundMuted">Points</Text>
          <Text color="success" hasTabularFigures>
            −{formatMoney(pointsDiscountMinor)}
          </Text>
        </View>
      )}
      <View accessible aria-live="polite" className={ROW_CLASSES}>
        <Text variant="section">Total</Text>
        <Text variant="section">{formatMoney(totalMinor)}</Text>
      </View>
    </View>
  );
}
