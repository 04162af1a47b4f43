import { useState } from 'react';
import { showSuccessToast } from '@/services/toast';
import { addPrizeToBasket } from '@/store/shop/basketThunks';
import { useAppDispatch } from './useAppStore';

interface AddPrizeControl {
  /** Adds the prize to the basket. A failure appears in a toast. */
  addPrize: () => Promise<void>;
  isAdding: boolean;
}

function showAddedToast(): void {
  showSuccessToast('Added. It’s free with your next order.');
}

export function useAddPrize(
  prizeId: string,
  onAdded: () => void = showAddedToast,
): AddPrizeControl {
  const dispatch = useAppDispatch();
  const [isAdding, setIsAdding] = useState(false);

  async function addPrize(): Promise<void> {
    setIsAdding(true);
    const basket = await dispatch(addPrizeToBasket(prizeId));
    setIsAdding(false);
    if (basket) onAdded();
  }

  return { addPrize, isAdding };
}
