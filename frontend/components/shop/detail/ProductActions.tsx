import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BrowseShopButton } from '@/components/shop/BrowseShopButton';
import { Button } from '@/components/ui/Button';
import type { AddToBasketControl } from '@/hooks/useAddToBasket';

interface ProductActionsProps {
  crystalId: string | null;
  control: AddToBasketControl;
}

export function ProductActions({ crystalId, control }: ProductActionsProps): ReactNode {
  const router = useRouter();
  const { addToBasket, basketQty, canAdd, isAdding, isSoldOut } = control;

  if (isSoldOut && !crystalId) return <BrowseShopButton variant="secondary" />;

  if (isSoldOut) {
    return (
      <Button
        label="Find a similar piece"
        variant="secondary"
        onPress={() =>
          router.push({ pathname: '/products', params: { crystalId, inStock: 'true' } })
        }
      />
    );
  }

  if (basketQty === 0 || isAdding) {
    return (
      <Button
        label="Add to basket"
        icon={ShoppingBasket}
        isLoading={isAdding}
        onPress={addToBasket}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {canAdd && (
        <Button label="Add another" variant="secondary" className="grow" onPress={addToBasket} />
      )}
      <Button
        label={`${basketQty} in basket`}
        accessibilityLabel={`${basketQty} in basket. View basket`}
        icon={Check}
        className="grow"
        onPress={() => router.navigate('/basket')}
      />
    </View>
  );
}
