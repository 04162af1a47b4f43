import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { showSuccessToast } from '@/services/toast';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { addPrizeToBasket } from '@/store/shop/basketThunks';

interface AddPrizeButtonProps {
  prizeId: string;
}

export function AddPrizeButton({ prizeId }: AddPrizeButtonProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);

  async function addPrize(): Promise<void> {
    setIsAdding(true);
    const basket = await dispatch(addPrizeToBasket(prizeId));
    setIsAdding(false);
    if (basket) showSuccessToast('Added. It’s free with your next order.');
  }

  return (
    <Button
      label="Add to basket"
      icon={Plus}
      isDisabled={isOffline}
      isLoading={isAdding}
      onPress={addPrize}
    />
  );
}
