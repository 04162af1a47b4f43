import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { TextButton } from '@/components/ui/TextButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectJournalSyncError } from '@/store/games/journalSlice';
import { syncJournal } from '@/store/games/syncThunks';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { GuestDrawImportCard } from './GuestDrawImportCard';

/** Says why the journal may be incomplete or not yet saved to the account. */
export function JournalNotices(): ReactNode {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const syncError = useAppSelector(selectJournalSyncError);

  return (
    <>
      <OfflineBanner detail="Your cards still count." />
      {syncError && !isOffline && (
        <Notice
          tone="warning"
          message={`Your journal hasn’t synced. ${syncError.message}`}
          action={
            <TextButton label="Retry" color="warning" onPress={() => dispatch(syncJournal())} />
          }
        />
      )}
      <GuestDrawImportCard />
    </>
  );
}
