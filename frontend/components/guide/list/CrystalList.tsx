import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import {
  getIndexLetter,
  insertLetterHeadings,
  isLetterHeading,
  type CrystalListItem,
} from '@/utils/crystalListItems';
import type { CrystalMatch } from '@/utils/crystalSearch';
import { CrystalRow } from './CrystalRow';
import { LetterHeading } from './LetterHeading';
import { LetterIndex } from './LetterIndex';

/** A shorter list is quicker to scan without letter headings or an index. */
const MIN_INDEXED_ROW_COUNT = 16;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

function renderItem({ item, target }: ListRenderItemInfo<CrystalListItem>): ReactElement {
  return isLetterHeading(item) ? (
    <LetterHeading letter={item} isSticky={target === 'StickyHeader'} />
  ) : (
    <CrystalRow crystal={item.crystal} matchedAlias={item.alias} />
  );
}

interface CrystalListProps {
  matches: CrystalMatch[];
  isAlphabetical: boolean;
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey: string;
  /** Scrolls away with the rows. */
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => unknown;
}

export function CrystalList({
  matches,
  isAlphabetical,
  scrollResetKey,
  header,
  emptyState,
  onRefresh,
}: CrystalListProps): ReactNode {
  const listRef = useRef<FlashListRef<CrystalListItem>>(null);
  const paddingBottom = useBottomPadding();
  const refreshProps = usePullToRefresh(onRefresh);
  const [currentLetter, setCurrentLetter] = useState<string>();
  const isIndexed = isAlphabetical && matches.length >= MIN_INDEXED_ROW_COUNT;
  const items = useMemo<CrystalListItem[]>(
    () => (isIndexed ? insertLetterHeadings(matches) : matches),
    [isIndexed, matches],
  );
  const letters = useMemo(() => items.filter(isLetterHeading), [items]);
  const headingIndexes = useMemo(
    () => letters.map((letter) => items.indexOf(letter)),
    [items, letters],
  );

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  function scrollToLetter(letter: string): void {
    setCurrentLetter(letter);
    void listRef.current?.scrollToIndex({ index: items.indexOf(letter), animated: false });
  }

  return (
    <View className="flex-1">
      {/* First, so that a screen reader reaches it before hundreds of rows. */}
      {isIndexed && (
        <LetterIndex letters={letters} currentLetter={currentLetter} onSelect={scrollToLetter} />
      )}
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (isLetterHeading(item) ? item : item.crystal.id)}
        getItemType={(item) => (isLetterHeading(item) ? 'heading' : 'crystal')}
        stickyHeaderIndices={headingIndexes}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [firstToken] }) => {
          if (firstToken?.item) setCurrentLetter(getIndexLetter(firstToken.item));
        }}
        // The default would keep the old first row in view when a wider search adds rows above it.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={!isIndexed}
        contentContainerStyle={{ paddingBottom }}
        {...refreshProps}
      />
    </View>
  );
}
