import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { playSelectionHaptic } from '@/services/haptics';
import { selectIsCrystalWished } from '@/store/collection/wishlistSlice';
import { addToWishlist, removeFromWishlist } from '@/store/collection/wishlistThunks';

interface WishlistButtonProps {
  crystalId: string;
}

export function WishlistButton({ crystalId }: WishlistButtonProps): ReactNode {
  const dispatch = useAppDispatch();
  const isWished = useAppSelector((state) => selectIsCrystalWished(state, crystalId));

  function toggleWishlistItem(): void {
    playSelectionHaptic();
    void dispatch(isWished ? removeFromWishlist(crystalId) : addToWishlist(crystalId));
  }

  return (
    <IconButton
      icon={Heart}
      label={isWished ? 'Remove from wishlist' : 'Add to wishlist'}
      variant={isWished ? 'primary' : 'surface'}
      iconFill={isWished ? 'onPrimary' : undefined}
      onPress={toggleWishlistItem}
    />
  );
}
