import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrystalMotif } from './CrystalMotif';

interface ScreenProps {
  children: ReactNode;
  hasMotif?: boolean;
  /** Lets content, such as a photograph, extend under the status bar. */
  isFullBleed?: boolean;
}

/** The root of every screen: background, top safe area and keyboard avoidance. */
export function Screen({ children, hasMotif, isFullBleed }: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {hasMotif && <CrystalMotif />}
      {/* Android needs padding too, because an edge-to-edge window does not resize for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, paddingTop: isFullBleed ? 0 : top }}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
