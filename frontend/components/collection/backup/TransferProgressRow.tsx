import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { TransferProgress } from '@/store/collection/backupSlice';
import type { TransferKind } from '@/types/collection';
import { formatCount, formatInteger } from '@/utils/counts';
import { BackupRow } from './BackupRow';

const PRESENTATIONS = {
  backup: { icon: CloudUpload, title: 'Backing up', unit: 'piece' },
  restore: { icon: CloudDownload, title: 'Restoring', unit: 'photo' },
};

interface TransferProgressRowProps {
  kind: TransferKind;
  progress: TransferProgress;
}

export function TransferProgressRow({
  kind,
  progress: { completedCount, totalCount },
}: TransferProgressRowProps): ReactNode {
  const { icon, title, unit } = PRESENTATIONS[kind];
  const detail =
    totalCount === 0
      ? 'Checking your backup'
      : `${formatInteger(completedCount)} of ${formatCount(totalCount, unit)} · Keep the app open`;
  return (
    <BackupRow icon={icon} title={`${title}…`} detail={detail}>
      <View className="py-1.5">
        <ProgressBar label={title} progress={completedCount / Math.max(totalCount, 1)} />
      </View>
    </BackupRow>
  );
}
