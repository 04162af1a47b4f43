import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { TextButton } from '@/components/ui/TextButton';
import { useStartTransfer } from '@/hooks/useStartTransfer';
import { useToday } from '@/hooks/useToday';
import { formatLastBackup } from '@/utils/collection/backupStatus';
import { formatInteger } from '@/utils/counts';
import { parseLocalDate } from '@/utils/localDate';
import { BackupRow } from './BackupRow';

interface BackupStatusRowProps {
  unsavedCount: number;
  backedUpAt: string | null;
}

export function BackupStatusRow({ unsavedCount, backedUpAt }: BackupStatusRowProps): ReactNode {
  const startTransfer = useStartTransfer();
  const today = parseLocalDate(useToday());
  const isBackedUp = unsavedCount === 0;

  function getDetail(): string {
    if (backedUpAt) return formatLastBackup(new Date(backedUpAt), today);
    return isBackedUp ? 'Saved in your account' : 'Only on this phone';
  }

  return (
    <BackupRow
      icon={isBackedUp ? CloudCheck : CloudUpload}
      iconColor={isBackedUp ? 'success' : 'accentForeground'}
      title={isBackedUp ? 'All backed up' : `${formatInteger(unsavedCount)} not backed up`}
      detail={getDetail()}
      action={<TextButton label="Back up now" onPress={() => startTransfer('backup')} />}
    />
  );
}
