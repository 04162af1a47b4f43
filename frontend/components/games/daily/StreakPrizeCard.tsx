import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { Prize } from '@/api/generated/endpoints';
import { Button } from '@/components/ui/Button';
import { useAddPrize } from '@/hooks/useAddPrize';
import { useAppSelector } from '@/hooks/useAppStore';
import { useBasket } from '@/hooks/useBasket';
import { playSuccessHaptic } from '@/services/haptics';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { formatFullDate } from '@/utils/dateFormatting';
import { PrizePanel } from './PrizePanel';

interface StreakPrizeCardProps {
  prize: Prize;
}

export function StreakPrizeCard({ prize }: StreakPrizeCardProps): ReactNode {
  const router = useRouter();
  const basket = useBasket();
  const isOffline = useAppSelector(selectIsOffline);
  const { addPrize, isAdding } = useAddPrize(prize.id, playSuccessHaptic);
  const { product, expiresAt } = prize;

  if (!product || !expiresAt) {
    return (
      <PrizePanel
        title="We’re choosing it now"
        message="It will appear here, free with your next order."
      />
    );
  }

  // The basket is updated before the status of a prize is.
  if (prize.status === 'inBasket' || basket?.lines.some(({ prizeId }) => prizeId === prize.id)) {
    return (
      <PrizePanel
        product={product}
        title={product.title}
        message="It’s in your basket, free with your next order."
      >
        <Button
          label="View basket"
          variant="secondary"
          onPress={() => router.navigate('/basket')}
        />
      </PrizePanel>
    );
  }

  return (
    <PrizePanel
      product={product}
      title={product.title}
      message={`A free gift with your next order. Use it by ${formatFullDate(new Date(expiresAt))}.`}
    >
      <Button
        label="Add to basket"
        isDisabled={isOffline}
        isLoading={isAdding}
        onPress={addPrize}
      />
    </PrizePanel>
  );
}
