import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '@/components/ui/BackButton';
import { Text } from '@/components/ui/Text';

export const HEADER_HEIGHT = 64;

const FADE_DISTANCE = 24;
/** The scroll distance from `collapseOffset` until the header covers the screen's own title. */
const TITLE_DISTANCE = 72;
const SCRIM_COLORS = ['rgba(0, 0, 0, 0.65)', 'rgba(0, 0, 0, 0.3)', 'rgba(0, 0, 0, 0)'] as const;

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
  isCollapsed: boolean;
  hasPhoto: boolean;
}

/** Floats over the hero, and becomes an opaque bar with `title` once the hero has scrolled away. */
export function CollapsingHeader({
  title,
  actions,
  scrollOffset,
  collapseOffset,
  isCollapsed,
  hasPhoto,
}: CollapsingHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: getFadeOpacity(scrollOffset.get(), collapseOffset),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: getFadeOpacity(scrollOffset.get(), collapseOffset + TITLE_DISTANCE),
  }));

  return (
    <View
      pointerEvents={isCollapsed ? 'auto' : 'box-none'}
      className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 px-gutter"
      style={{ height: top + HEADER_HEIGHT, paddingTop: top }}
    >
      {/* A covered screen stays mounted, and would otherwise keep its status bar style. */}
      {hasPhoto && isFocused && !isCollapsed && <StatusBar style="light" />}
      <View className="pointer-events-none absolute inset-0 overflow-hidden">
        {hasPhoto && <LinearGradient colors={SCRIM_COLORS} style={{ height: top * 2 }} />}
        <Animated.View style={[StyleSheet.absoluteFill, backgroundStyle]}>
          <View className="flex-1 border-b border-border bg-background" />
        </Animated.View>
      </View>
      <BackButton />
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
