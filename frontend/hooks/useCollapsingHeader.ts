import { useWindowDimensions } from 'react-native';
import {
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLLAPSING_HEADER_HEIGHT } from '@/constants/theme';

interface CollapsingHeaderState {
  galleryHeight: number;
  /** The scroll offset at which the content below the gallery reaches the header. */
  collapseOffset: number;
  scrollOffset: SharedValue<number>;
  handleScroll: ScrollHandlerProcessed;
}

/** Tracks a scroll view that starts with a gallery of `galleryHeightRatio` of the window height. */
export function useCollapsingHeader(galleryHeightRatio: number): CollapsingHeaderState {
  const galleryHeight = Math.round(useWindowDimensions().height * galleryHeightRatio);
  const collapseOffset = galleryHeight - useSafeAreaInsets().top - COLLAPSING_HEADER_HEIGHT;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  return { galleryHeight, collapseOffset, scrollOffset, handleScroll };
}
