import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { TextButton } from '@/components/ui/TextButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { useBackupOverview, type BackupOverview } from '@/hooks/useBackupOverview';
import { useStartTransfer } from '@/hooks/useStartTransfer';
import { selectTransfer } from '@/store/collection/backupSlice';
import { formatCount } from '@/utils/counts';
import { BackupRow } from './BackupRow';
import { BackupStatusRow } from './BackupStatusRow';
import { TransferFailureRow } from './TransferFailureRow';
import { TransferProgressRow } from './TransferProgressRow';

function describeRestorableContent(overview: BackupOverview): string | null {
  const { restorableItemCount, undownloadedPhotoCount, restorableWishlistCount, outdatedCount } =
    overview;
  if (restorableItemCount > 0) return formatCount(restorableItemCount, 'piece');
  if (undownloadedPhotoCount > 0) return formatCount(undownloadedPhotoCount, 'photo');
  if (restorableWishlistCount > 0) return formatCount(restorableWishlistCount, 'wish', 'wishes');
  if (outdatedCount > 0) return formatCount(outdatedCount, 'edit');
  return null;
}

interface BackupCardProps {
  /** Above an empty list, the card appears only when there is something to do or report. */
  isListEmpty?: boolean;
  /** The card's first row. */
  header?: ReactNode;
}

export function BackupCard({ isListEmpty, header }: BackupCardProps): ReactNode {
  const startTransfer = useStartTransfer();
  const transfer = useAppSelector(selectTransfer);
  const overview = useBackupOverview();
  const restorableContent = describeRestorableContent(overview);
  const isIdle = transfer === null || transfer.status === 'awaitingConfirmation';
  const hasStatus = !isListEmpty || overview.unsavedCount > 0;

  if (isIdle && !hasStatus && restorableContent === null) return null;

  return (
    <ListGroup>
      {header}
      {transfer?.status === 'running' && (
        <TransferProgressRow kind={transfer.kind} progress={transfer.progress} />
      )}
      {transfer?.status === 'failed' && (
        <TransferFailureRow kind={transfer.kind} errorMessage={transfer.errorMessage} />
      )}
      {isIdle && restorableContent !== null && (
        <BackupRow
          icon={CloudDownload}
          title={`${restorableContent} in your backup`}
          detail="Not on this phone yet"
          action={<TextButton label="Restore" onPress={() => startTransfer('restore')} />}
        />
      )}
      {isIdle && hasStatus && (
        <BackupStatusRow unsavedCount={overview.unsavedCount} backedUpAt={overview.backedUpAt} />
      )}
    </ListGroup>
  );
}
