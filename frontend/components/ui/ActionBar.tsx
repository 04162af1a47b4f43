import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP } from '@/constants/theme';

interface ActionBarProps {
  children: ReactNode;
  className?: string;
}

/** Positions a pushed screen's main buttons below its scrolling content and above the keyboard. */
export function ActionBar({ children, className }: ActionBarProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className={clsx('gap-2 border-t border-border bg-surface px-gutter pt-3', className)}
      style={{ paddingBottom: bottom + CARD_GAP }}
    >
      {children}
    </View>
  );
}
