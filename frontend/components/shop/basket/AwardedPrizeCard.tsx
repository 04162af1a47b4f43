import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Prize } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAddPrize } from '@/hooks/useAddPrize';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { formatFullDate } from '@/utils/dateFormatting';

interface AwardedPrizeCardProps {
  prize: Prize;
}

/** Renders nothing until staff have assigned the prize a product. */
export function AwardedPrizeCard({ prize }: AwardedPrizeCardProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const isOffline = useAppSelector(selectIsOffline);
  const { addPrize, isAdding } = useAddPrize(prize.id);

  if (!prize.product || !prize.expiresAt) return null;

  return (
    <View
      className={clsx(
        'flex-row items-center gap-3 rounded-card bg-accent-surface p-3',
        isTextLarge && 'flex-wrap',
      )}
    >
      <ProductImage product={prize.product} className="h-14 w-14 rounded-xl" />
      <View className={isTextLarge ? 'grow basis-2/3' : 'flex-1'}>
        <Text variant="overline" color="accentForeground">
          Your free gift
        </Text>
        <Text variant="bodyStrong" className="leading-5">
          {prize.product.title}
        </Text>
        <Text variant="caption" color="foregroundMuted">
          Use by {formatFullDate(new Date(prize.expiresAt))}
        </Text>
      </View>
      <Button
        label="Add"
        accessibilityLabel={`Add your gift, ${prize.product.title}`}
        isDisabled={isOffline || isAdding}
        onPress={addPrize}
        className={clsx(isTextLarge && 'grow')}
      />
    </View>
  );
}
