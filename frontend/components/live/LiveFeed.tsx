import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Replay } from '@/api/generated/endpoints';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useLiveOverview } from '@/hooks/useLiveOverview';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useReplayList } from '@/hooks/useReplayList';
import { trackUsageEvent } from '@/store/usageEvents';
import { LiveFeedHeader } from './LiveFeedHeader';
import { LiveSkeleton } from './LiveSkeleton';
import { ReplayListFooter } from './ReplayListFooter';
import { ReplayRow } from './ReplayRow';

export function LiveFeed(): ReactNode {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<Replay>>(null);
  const isFocused = useIsFocused();
  const paddingBottom = useBottomPadding();
  const overview = useLiveOverview();
  const replayList = useReplayList();
  const refreshProps = usePullToRefresh(refreshFeed);
  useScrollToTop(listRef);

  function refreshFeed(): Promise<unknown> {
    return Promise.all([overview.refreshOverview(), replayList.refreshReplays()]);
  }

  // A tab stays mounted, so returning to it would otherwise wait for the next poll.
  const handleFocus = useEffectEvent(() => {
    void refreshFeed();
    dispatch(trackUsageEvent('live_viewed'));
  });
  useEffect(() => {
    if (isFocused) handleFocus();
  }, [isFocused]);

  if (!overview.sessions) {
    return (
      <ScrollContent>
        {overview.error ? (
          <ErrorState
            title="We couldn’t load live sales"
            error={overview.error}
            onRetry={refreshFeed}
          />
        ) : (
          <LiveSkeleton />
        )}
      </ScrollContent>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={replayList.replays}
      renderItem={({ item }) => <ReplayRow replay={item} />}
      keyExtractor={(replay) => replay.id}
      ListHeaderComponent={<LiveFeedHeader overview={overview} />}
      ListFooterComponent={
        <View className="px-gutter pt-3">
          <ReplayListFooter list={replayList} />
        </View>
      }
      // After a failure the end is still in view, which would otherwise retry without pause.
      onEndReached={replayList.error ? undefined : replayList.loadNextPage}
      // The default would scroll the hero away when a new replay arrives above the first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      {...refreshProps}
    />
  );
}
