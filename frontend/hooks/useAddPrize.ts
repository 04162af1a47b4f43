import { useState } from 'react';
import { showSuccessToast } from '@/services/toast';
import { addPrizeToBasket } from '@/store/shop/basketThunks';
import { useAppDispatch } from './useAppStore';

interface AddPrizeControl {
  /** Adds the prize to the basket. The outcome appears in a toast. */
  addPrize: () => Promise<void>;
  isAdding: boolean;
}

export function useAddPrize(prizeId: string): AddPrizeControl {
  const dispatch = useAppDispatch();
  const [isAdding, setIsAdding] = useState(false);

  async function addPrize(): Promise<void> {
    setIsAdding(true);
    const basket = await dispatch(addPrizeToBasket(prizeId));
    setIsAdding(false);
    if (basket) showSuccessToast('Added. It’s free with your next order.');
  }

  return { addPrize, isAdding };
}
