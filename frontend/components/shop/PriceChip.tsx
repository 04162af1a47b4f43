import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/utils/money';

interface PriceChipProps {
  priceMinor: number;
  isMuted?: boolean;
}

export function PriceChip({ priceMinor, isMuted }: PriceChipProps): ReactNode {
  return (
    <View
      className={clsx(
        'max-w-full rounded-lg px-1.5 py-1',
        isMuted ? 'bg-surface-muted' : 'bg-primary',
      )}
    >
      <Text
        variant="captionStrong"
        color={isMuted ? 'foregroundMuted' : 'onPrimary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatMoney(priceMinor)}
      </Text>
    </View>
  );
}
