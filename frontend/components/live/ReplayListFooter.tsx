import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactNode } from 'react';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { RetryNotice } from '@/components/ui/RetryNotice';
import type { ReplayList } from '@/hooks/useReplayList';

interface ReplayListFooterProps {
  list: ReplayList;
}

/** The loading, error or empty state that follows the loaded replays, if any. */
export function ReplayListFooter({ list }: ReplayListFooterProps): ReactNode {
  const { replays, error, hasNextPage, loadNextPage, refreshReplays } = list;

  if (replays?.length === 0) {
    return (
      <Notice
        tone="neutral"
        icon={Clapperboard}
        message="No replays yet. Recordings appear here after each sale."
      />
    );
  }
  if (replays && !hasNextPage) return null;
  if (!error) return <ListSkeleton rowCount={2} />;
  return replays ? (
    <RetryNotice message="We couldn’t load older replays." onRetry={loadNextPage} />
  ) : (
    <RetryNotice message="We couldn’t load the replays." onRetry={refreshReplays} />
  );
}
