import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { convertToApiError } from '@/api/apiError';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { deleteCustomerData } from '@/store/account/dataDeletionThunks';
import { selectIsTransferRunning } from '@/store/collection/backupSlice';
import { selectIsOffline } from '@/store/lifecycleSlice';

type Deletion =
  | { status: 'idle' | 'confirming' | 'running' | 'succeeded' }
  | { status: 'failed'; errorMessage: string };

export function DeleteDataButton(): ReactNode {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  // A running backup would upload its remaining items after the deletion.
  const isTransferRunning = useAppSelector(selectIsTransferRunning);
  const [deletion, setDeletion] = useState<Deletion>({ status: 'idle' });

  async function deleteData(): Promise<void> {
    setDeletion({ status: 'running' });
    try {
      await dispatch(deleteCustomerData());
      setDeletion({ status: 'succeeded' });
    } catch (error) {
      setDeletion({ status: 'failed', errorMessage: convertToApiError(error).message });
    }
  }

  return (
    <View className="gap-2">
      {isTransferRunning && (
        <Notice message="You can delete your data once your backup or restore has finished." />
      )}
      {deletion.status === 'succeeded' && (
        <Notice tone="success" icon={Check} message="Your data has been deleted." />
      )}
      {deletion.status === 'failed' && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          message={`We couldn’t delete your data. ${deletion.errorMessage}`}
        />
      )}
      <Button
        label="Delete my data"
        variant="danger"
        icon={Trash2}
        isDisabled={isOffline || isTransferRunning}
        isLoading={deletion.status === 'running'}
        onPress={() => setDeletion({ status: 'confirming' })}
      />
      <ConfirmSheet
        isOpen={deletion.status === 'confirming'}
        title="Delete your data?"
        message="This can’t be undone. Your streak will start again, and anything that is only in your backup will be lost."
        confirmLabel="Delete for good"
        cancelLabel="Keep my data"
        isDestructive
        onConfirm={deleteData}
        onClose={() => setDeletion({ status: 'idle' })}
      />
    </View>
  );
}
