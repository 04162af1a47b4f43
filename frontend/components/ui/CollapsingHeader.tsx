import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { COLLAPSING_HEADER_HEIGHT } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

const FADE_DISTANCE = 24;
/** The scroll distance from `collapseOffset` until the header covers the screen's own title. */
const TITLE_DISTANCE = 72;
const SCRIM_COLORS = ['rgba(0, 0, 0, 0.7)', 'rgba(0, 0, 0, 0.35)', 'rgba(0, 0, 0, 0)'] as const;

function getFadeOpacity(offset: number, opaqueOffset: number): number {
  'worklet';
  return interpolate(offset, [opaqueOffset - FADE_DISTANCE, opaqueOffset], [0, 1], 'clamp');
}

interface CollapsingHeaderProps {
  title: string;
  actions?: ReactNode;
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the content reaches the header. */
  collapseOffset: number;
  hasPhoto: boolean;
}

/** Floats over the hero, and becomes an opaque bar with `title` once the hero has scrolled away. */
export function CollapsingHeader({
  title,
  actions,
  scrollOffset,
  collapseOffset,
  hasPhoto,
}: CollapsingHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: getFadeOpacity(scrollOffset.get(), collapseOffset),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: getFadeOpacity(scrollOffset.get(), collapseOffset + TITLE_DISTANCE),
  }));

  useAnimatedReaction(
    () => getFadeOpacity(scrollOffset.get(), collapseOffset) > 0.5,
    (isOpaque, wasOpaque) => {
      if (isOpaque !== wasOpaque) scheduleOnRN(setIsCollapsed, isOpaque);
    },
  );

  return (
    <View
      pointerEvents={isCollapsed ? 'auto' : 'box-none'}
      className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 px-gutter"
      style={{ height: top + COLLAPSING_HEADER_HEIGHT, paddingTop: top }}
    >
      {/* A covered screen stays mounted, and would otherwise keep its status bar style. */}
      {hasPhoto && isFocused && !isCollapsed && <StatusBar style="light" />}
      <View className="pointer-events-none absolute inset-0 overflow-hidden">
        {hasPhoto && <LinearGradient colors={SCRIM_COLORS} style={{ height: top * 2 }} />}
        <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
          <View className="flex-1 border-b border-border bg-background" />
        </Animated.View>
      </View>
      <IconButton icon={ChevronLeft} label="Back" variant="surface" onPress={goBack} />
      <View aria-hidden className="pointer-events-none flex-1">
        <Animated.View style={titleStyle}>
          <Text variant="section" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
      </View>
      {actions}
    </View>
  );
}
