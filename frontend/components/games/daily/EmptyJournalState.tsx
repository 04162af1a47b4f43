import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { RADII } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectIsJournalSyncing, selectJournalSyncError } from '@/store/games/journalSlice';
import { syncJournal } from '@/store/games/syncThunks';
import { CardBack } from './CardBack';

/** Replaces the list while the device has no draws: they are loading, unreachable or absent. */
export function EmptyJournalState(): ReactNode {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const isSyncing = useAppSelector(selectIsJournalSyncing);
  const syncError = useAppSelector(selectJournalSyncError);

  if (syncError) {
    return (
      <ErrorState
        title="We couldn’t load your journal"
        error={syncError}
        onRetry={() => dispatch(syncJournal())}
      />
    );
  }
  if (isSyncing) return <ListSkeleton />;

  return (
    <EmptyState
      artwork={
        <View className="h-[168px] w-[120px] -rotate-6">
          <CardBack borderRadius={RADII.control} />
        </View>
      }
      title="A fresh page"
      message="Every card you draw is kept here, with anything you write about it."
    >
      <Button label="Draw today’s card" onPress={() => router.replace('/games/daily-card')} />
    </EmptyState>
  );
}
