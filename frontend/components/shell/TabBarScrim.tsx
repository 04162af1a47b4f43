import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '@/hooks/useThemeColors';

interface TabBarScrimProps {
  height: number;
}

/** Fades scrolling content into the background, so that no sliver shows below the tab bar. */
export function TabBarScrim({ height }: TabBarScrimProps): ReactNode {
  const { background } = useThemeColors();
  // The `transparent` keyword is black, which would turn the gradient grey on iOS.
  const transparentBackground = `${background}00`;
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-0" style={{ height }}>
      <LinearGradient
        colors={[transparentBackground, background]}
        locations={[0, 0.65]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
