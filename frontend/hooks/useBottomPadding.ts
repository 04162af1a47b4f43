import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, SCREEN_PADDING, TAB_BAR_HEIGHT } from '@/constants/theme';

/** Returns the padding that keeps a list's last row clear of the home indicator and the tab bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return bottom + SCREEN_PADDING + (isInsideTabs ? TAB_BAR_HEIGHT + CARD_GAP : 0);
}
