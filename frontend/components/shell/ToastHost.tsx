import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SCREEN_PADDING, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useIsActiveToastHost } from '@/hooks/useIsActiveToastHost';
import { ToastMessage } from './ToastMessage';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1 ?? ''} />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1 ?? ''} isError />,
};

/** Displays toasts. A native modal covers the root's host, so it must contain one of its own. */
export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isActive = useIsActiveToastHost();
  if (!isActive) return null;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + TAB_BAR_HEIGHT + 2 * SCREEN_PADDING}
    />
  );
}
