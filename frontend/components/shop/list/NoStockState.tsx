import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import type { Crystal } from '@/api/generated/endpoints';
import { BrowseShopButton } from '@/components/shop/BrowseShopButton';
import { ProductImage } from '@/components/shop/ProductImage';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectWishedCrystalIds } from '@/store/collection/wishlistSlice';
import { addToWishlist } from '@/store/collection/wishlistThunks';

interface NoStockStateProps {
  crystal: Crystal | undefined;
  /** Closes a list of products, rather than replacing an empty one. */
  isListEnd?: boolean;
}

export function NoStockState({ crystal, isListEnd }: NoStockStateProps): ReactNode {
  const dispatch = useAppDispatch();
  const wishedCrystalIds = useAppSelector(selectWishedCrystalIds);
  const isWished = crystal !== undefined && wishedCrystalIds.includes(crystal.id);

  return (
    <EmptyState
      artwork={
        !isListEnd && (
          <ProductImage
            product={{ crystalId: crystal?.id ?? null, thumbnailUrl: null }}
            className="h-28 w-28 rounded-full"
          />
        )
      }
      title={isListEnd ? 'That’s all for now' : 'None in the shop just now'}
      message={
        isWished
          ? 'It’s on your wishlist, where an alert can tell you when more arrives.'
          : 'New deliveries arrive often, so do look in again.'
      }
    >
      {crystal && !isWished && (
        <Button
          label="Add to wishlist"
          icon={Heart}
          onPress={() => dispatch(addToWishlist(crystal.id))}
        />
      )}
      <BrowseShopButton variant="secondary" />
    </EmptyState>
  );
}
