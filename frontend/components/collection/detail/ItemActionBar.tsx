import { useRouter } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { showErrorToast, showSuccessToast } from '@/services/toast';
import { deleteCollectionItem } from '@/store/collection/collectionThunks';
import type { CollectionEntry } from '@/utils/collection/collectionEntries';
import { describeStorageError } from '@/utils/storageError';

interface ItemActionBarProps {
  entry: CollectionEntry;
}

export function ItemActionBar({ entry: { item, name } }: ItemActionBarProps): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const goBack = useGoBack();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  async function deleteItem(): Promise<void> {
    // Leaving first keeps the "isn't here" state off the screen as it closes.
    goBack();
    try {
      await dispatch(deleteCollectionItem(item.id));
      showSuccessToast('Deleted from your collection');
    } catch (error) {
      showErrorToast(`We couldn’t delete that. ${describeStorageError(error)}`);
    }
  }

  return (
    <ActionBar className="flex-row flex-wrap">
      <Button
        label="Delete"
        icon={Trash}
        variant="secondary"
        className="grow"
        onPress={() => setIsConfirmationOpen(true)}
      />
      <Button
        label="Edit"
        icon={PencilLine}
        className="grow-[4]"
        onPress={() => router.navigate({ pathname: '/collection/edit', params: { id: item.id } })}
      />
      <ConfirmSheet
        isOpen={isConfirmationOpen}
        title="Delete this crystal?"
        message={`“${name}” will be deleted with its photos and notes. Your next backup deletes it there too. This can’t be undone.`}
        confirmLabel="Delete crystal"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={deleteItem}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </ActionBar>
  );
}
