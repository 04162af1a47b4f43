import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { BackupCard } from '@/components/collection/backup/BackupCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { selectCollectionEntries } from '@/store/collection/collectionSlice';
import type { CollectionEntry } from '@/utils/collection/collectionEntries';
import { searchEntries, sortEntries, type SortOrder } from '@/utils/collection/collectionSearch';
import { CollectionCard } from './CollectionCard';
import { CollectionNotices } from './CollectionNotices';
import { CollectionSummaryBanner } from './CollectionSummaryBanner';
import { SortButton } from './SortButton';

export function CollectionGrid(): ReactNode {
  const listRef = useRef<FlashListRef<CollectionEntry>>(null);
  const paddingBottom = useBottomPadding();
  const isTextLarge = useIsTextLarge();
  const entries = useAppSelector(selectCollectionEntries);
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<SortOrder>('added');
  const sortedEntries = useMemo(() => sortEntries(entries, sortOrder), [entries, sortOrder]);
  const matchingEntries = useMemo(
    () => searchEntries(sortedEntries, query),
    [sortedEntries, query],
  );
  useScrollToTop(listRef);

  return (
    <FlashList
      // Reordered cells keep their old reading order for a screen reader unless the list remounts.
      key={sortOrder}
      ref={listRef}
      data={matchingEntries}
      numColumns={isTextLarge ? 1 : 2}
      keyExtractor={(entry) => entry.item.id}
      renderItem={({ item: entry }) => <CollectionCard entry={entry} />}
      ListHeaderComponent={
        <View className="gap-3 px-1.5 pb-1.5">
          <View className="flex-row items-center gap-2">
            <SearchField
              label="Search your crystals"
              value={query}
              onChangeText={setQuery}
              className="flex-1"
            />
            <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
          </View>
          {/* Hidden during a search, so that the first results are above the keyboard. */}
          {query === '' && (
            <>
              <CollectionNotices />
              <BackupCard header={<CollectionSummaryBanner />} />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="Nothing matches"
          message="Try a crystal’s name, or a word from your notes."
        >
          <Button label="Show everything" onPress={() => setQuery('')} />
        </EmptyState>
      }
      // The default would scroll past an item that is added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      // Each card has a margin of half the gap.
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING - CARD_GAP / 2, paddingBottom }}
    />
  );
}
