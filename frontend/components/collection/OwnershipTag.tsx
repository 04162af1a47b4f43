import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Tag';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectOwnership } from '@/store/collection/ownership';

const TAG_PROPS = {
  owned: { label: 'Owned', tone: 'success', icon: Check },
  // With an icon, these two would not fit a product card at 320 points.
  wished: { label: 'On your wishlist', tone: 'accent' },
  ownedAndWished: { label: 'Owned · Wishlist', tone: 'success' },
} as const;

interface OwnershipTagProps {
  crystalId: string | null;
  className?: string;
}

/** Renders nothing for a crystal that is in neither the collection nor the wishlist. */
export function OwnershipTag({ crystalId, className }: OwnershipTagProps): ReactNode {
  const ownership = useAppSelector((state) => selectOwnership(state, crystalId));
  if (!ownership) return null;
  return <Tag className={className} {...TAG_PROPS[ownership]} />;
}
