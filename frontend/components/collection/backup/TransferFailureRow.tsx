import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { transferChanged } from '@/store/collection/backupSlice';
import { startTransfer } from '@/store/collection/transferThunks';
import type { TransferKind } from '@/types/collection';
import { BackupRow } from './BackupRow';

const TITLES = { backup: 'Backup didn’t finish', restore: 'Restore didn’t finish' };

interface TransferFailureRowProps {
  kind: TransferKind;
  errorMessage: string;
}

export function TransferFailureRow({ kind, errorMessage }: TransferFailureRowProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <BackupRow icon={CloudAlert} iconColor="danger" title={TITLES[kind]} detail={errorMessage}>
      <View className="-mb-1.5 flex-row flex-wrap justify-end gap-x-6">
        <TextButton
          label="Dismiss"
          color="foregroundMuted"
          onPress={() => dispatch(transferChanged(null))}
        />
        <TextButton label="Try again" onPress={() => dispatch(startTransfer(kind))} />
      </View>
    </BackupRow>
  );
}
