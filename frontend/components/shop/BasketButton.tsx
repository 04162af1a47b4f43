import { useRouter } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useBasketQuery } from '@/hooks/useBasket';
import { sumLineQty } from '@/utils/basket';
import { formatCount } from '@/utils/counts';

export function BasketButton(): ReactNode {
  const router = useRouter();
  const { basket } = useBasketQuery();
  const unitCount = sumLineQty(basket?.lines ?? []);
  return (
    <IconButton
      icon={ShoppingBasket}
      label={unitCount > 0 ? `Basket, ${formatCount(unitCount, 'piece')}` : 'Basket'}
      variant="surface"
      badgeCount={unitCount}
      onPress={() => router.navigate('/basket')}
    />
  );
}
