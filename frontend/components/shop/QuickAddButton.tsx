import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import type { AddToBasketControl } from '@/hooks/useAddToBasket';

interface QuickAddButtonProps {
  title: string;
  control: AddToBasketControl;
}

/** Adds one unit, or opens the basket once that contains every unit in stock. */
export function QuickAddButton({ title, control }: QuickAddButtonProps): ReactNode {
  const router = useRouter();

  if (control.isSoldOut) return null;

  return control.canAdd ? (
    <IconButton
      icon={Plus}
      label={`Add ${title} to basket`}
      badgeCount={control.basketQty}
      onPress={control.addToBasket}
    />
  ) : (
    <IconButton
      icon={Check}
      label={`View ${title} in your basket`}
      variant="primary"
      isDisabled={control.isAdding}
      onPress={() => router.navigate('/basket')}
    />
  );
}
