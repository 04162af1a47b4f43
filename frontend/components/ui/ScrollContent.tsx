import type { ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { CARD_GAP, SCREEN_PADDING } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

interface ScrollContentProps {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body, with the standard padding and the gap between cards. */
export function ScrollContent({ children, onRefresh, ref }: ScrollContentProps): ReactNode {
  const paddingBottom = useBottomPadding();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={{
        flexGrow: 1,
        gap: CARD_GAP,
        paddingHorizontal: SCREEN_PADDING,
        paddingBottom,
      }}
    >
      {children}
    </ScrollView>
  );
}
