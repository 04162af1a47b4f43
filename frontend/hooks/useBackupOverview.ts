import { useMemo } from 'react';
import { useGetBackupSummaryQuery } from '@/api/backupApi';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectCollectionRecords } from '@/store/collection/backupSlice';
import { selectUndownloadedPhotoIds } from '@/store/collection/photoSlice';
import { compareRecordsWithBackup, type BackupComparison } from '@/utils/collection/backupStatus';
import { useAppSelector } from './useAppStore';

export interface BackupOverview extends BackupComparison {
  backedUpAt: string | null;
  undownloadedPhotoCount: number;
}

/** Compares the device's records with the signed-in account's backup. */
export function useBackupOverview(): BackupOverview {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const records = useAppSelector(selectCollectionRecords);
  const undownloadedPhotoCount = useAppSelector(selectUndownloadedPhotoIds).length;
  const { currentData: summary } = useGetBackupSummaryQuery(undefined, { skip: !isSignedIn });
  const comparison = useMemo(() => compareRecordsWithBackup(records, summary), [records, summary]);
  return { ...comparison, undownloadedPhotoCount, backedUpAt: summary?.backedUpAt ?? null };
}
