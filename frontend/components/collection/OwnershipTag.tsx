import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Tag } from '@/components/ui/Tag';
import { useAppSelector } from '@/hooks/useAppStore';
import { OWNERSHIP_LABELS, selectOwnership } from '@/store/collection/ownership';

const TAG_STYLES = {
  owned: { tone: 'success', icon: Check },
  wished: { tone: 'accent', icon: Heart },
} as const;

interface OwnershipTagProps {
  crystalId: string | null;
  className?: string;
}

/** Renders nothing for a crystal that is in neither the collection nor the wishlist. */
export function OwnershipTag({ crystalId, className }: OwnershipTagProps): ReactNode {
  const ownership = useAppSelector((state) => selectOwnership(state, crystalId));
  if (!ownership) return null;
  return (
    <Tag label={OWNERSHIP_LABELS[ownership]} className={className} {...TAG_STYLES[ownership]} />
  );
}
