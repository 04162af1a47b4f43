import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { BackupCard } from '@/components/collection/backup/BackupCard';
import { EmptyStateArtwork } from '@/components/collection/EmptyStateArtwork';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextButton } from '@/components/ui/TextButton';
import { EMPTY_COLLECTION_ARTWORK } from '@/constants/collectionArtwork';
import { useStartTransfer } from '@/hooks/useStartTransfer';
import { CollectionNotices } from './CollectionNotices';

interface EmptyCollectionProps {
  onAdd: () => void;
}

export function EmptyCollection({ onAdd }: EmptyCollectionProps): ReactNode {
  const startTransfer = useStartTransfer();
  return (
    <ScrollContent>
      <CollectionNotices />
      <BackupCard isListEmpty />
      <EmptyState
        artwork={<EmptyStateArtwork crystals={EMPTY_COLLECTION_ARTWORK} />}
        title="Start your collection"
        message="Photograph the crystals you own and keep the story of each one."
      >
        <Button label="Add a crystal" icon={Plus} onPress={onAdd} />
        <TextButton label="Restore from backup" onPress={() => startTransfer('restore')} />
      </EmptyState>
    </ScrollContent>
  );
}
