import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useAddPrize } from '@/hooks/useAddPrize';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOffline } from '@/store/lifecycleSlice';

interface AddPrizeButtonProps {
  prizeId: string;
}

export function AddPrizeButton({ prizeId }: AddPrizeButtonProps): ReactNode {
  const { addPrize, isAdding } = useAddPrize(prizeId);
  const isOffline = useAppSelector(selectIsOffline);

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
