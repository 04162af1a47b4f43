import Heart from 'lucide-react-native/icons/heart';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

const CONTENT_BY_REASON = {
  emptyShop: {
    icon: PackageOpen,
    title: 'New pieces are on their way',
    message: 'There’s nothing on the shelves just now. Please look in again soon.',
  },
  emptyWishlist: {
    icon: Heart,
    title: 'Your wishlist is empty',
    message: 'Add crystals to it from the Guide, and their pieces will appear here.',
  },
  noMatches: {
    icon: SearchX,
    title: 'No pieces match',
    message: 'Try a crystal’s name, or a shape such as sphere or tower.',
  },
};

interface NoProductsStateProps {
  reason: keyof typeof CONTENT_BY_REASON;
  onClear: () => void;
}

export function NoProductsState({ reason, onClear }: NoProductsStateProps): ReactNode {
  return (
    <EmptyState {...CONTENT_BY_REASON[reason]}>
      {reason !== 'emptyShop' && <Button label="Show all pieces" onPress={onClear} />}
    </EmptyState>
  );
}
