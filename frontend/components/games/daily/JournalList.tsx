import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { SCREEN_PADDING } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { syncJournal } from '@/store/games/syncThunks';
import type { JournalDraw } from '@/types/journal';
import { formatCount } from '@/utils/counts';
import { getLongestStreakLength } from '@/utils/streak';
import { JournalNotices } from './JournalNotices';
import { JournalRow } from './JournalRow';

interface JournalListProps {
  draws: JournalDraw[];
}

export function JournalList({ draws }: JournalListProps): ReactNode {
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomPadding();
  const refreshProps = usePullToRefresh(() => dispatch(syncJournal()));
  const longestStreakLength = getLongestStreakLength(draws.map(({ date }) => date));

  return (
    <FlashList
      data={draws}
      renderItem={({ item }) => <JournalRow draw={item} />}
      keyExtractor={({ date }) => date}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <JournalNotices />
          <Text variant="captionMedium" color="foregroundMuted">
            {formatCount(draws.length, 'card')} · longest streak{' '}
            {formatCount(longestStreakLength, 'day')}
          </Text>
        </View>
      }
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      {...refreshProps}
    />
  );
}
