import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { BackupCard } from '@/components/collection/backup/BackupCard';
import { EmptyStateArtwork } from '@/components/collection/EmptyStateArtwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { EMPTY_WISHLIST_ARTWORK } from '@/constants/collectionArtwork';

interface EmptyWishlistProps {
  onAdd: () => void;
}

export function EmptyWishlist({ onAdd }: EmptyWishlistProps): ReactNode {
  return (
    <ScrollContent>
      <OfflineBanner detail="Your wishlist still works." />
      <BackupCard isListEmpty />
      <EmptyState
        artwork={<EmptyStateArtwork crystals={EMPTY_WISHLIST_ARTWORK} />}
        title="Make a wishlist"
        message="Save the crystals you’re hoping for, and hear when they come in."
      >
        <Button label="Choose a crystal" icon={Heart} onPress={onAdd} />
      </EmptyState>
    </ScrollContent>
  );
}
