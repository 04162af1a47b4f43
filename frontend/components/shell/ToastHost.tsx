import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SCREEN_PADDING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { ToastMessage } from './ToastMessage';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1 ?? ''} />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1 ?? ''} isError />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + TAB_BAR_HEIGHT + 2 * SCREEN_PADDING}
    />
  );
}
