import { clsx } from 'clsx';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { ToastHost } from '@/components/shell/ToastHost';
import { CARD_GAP, RADII, SCREEN_PADDING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { Text } from './Text';

// Leaves some backdrop visible above the title, so that a tap can dismiss a long sheet.
const MAX_CONTENT_HEIGHT_RATIO = 0.66;

interface SheetProps {
  title: string;
  isOpen: boolean;
  /**
   * Called once the sheet has left the screen, whether the user dismissed it or `isOpen` became
   * false. iOS cannot present a picker, share sheet or second sheet any earlier.
   */
  onClose?: () => void;
  isDismissible?: boolean;
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  isDismissible = true,
  headerAction,
  footer,
  children,
}: SheetProps): ReactNode {
  const colors = useThemeColors();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<ActionSheetRef>(null);
  const [closeCount, setCloseCount] = useState(0);
  const reportClose = useEffectEvent(() => onClose?.());

  useEffect(() => {
    if (isOpen) sheetRef.current?.show();
    else if (sheetRef.current?.isOpen()) sheetRef.current.hide();
  }, [isOpen]);

  // ActionSheet calls its onClose while its modal is still mounted. This effect runs after that.
  useEffect(() => {
    if (closeCount > 0) reportClose();
  }, [closeCount]);

  return (
    <ActionSheet
      ref={sheetRef}
      onClose={() => setCloseCount((count) => count + 1)}
      ExtraOverlayComponent={<ToastHost />}
      // Android would draw an elevated sheet over the toast.
      disableElevation
      closable={isDismissible}
      gestureEnabled={isDismissible}
      drawUnderStatusBar={false}
      backdropProps={{ role: 'button', 'aria-label': 'Close', disabled: !isDismissible }}
      indicatorStyle={{ width: 40, height: 5, marginTop: 10, backgroundColor: colors.border }}
      containerStyle={{
        backgroundColor: colors.surface,
        borderTopLeftRadius: RADII.hero,
        borderTopRightRadius: RADII.hero,
      }}
    >
      <View
        className={clsx('min-h-12 flex-row items-center gap-3 px-gutter', !isDismissible && 'mt-4')}
      >
        <Text role="heading" variant="section" className="flex-1 py-2.5">
          {title}
        </Text>
        {headerAction}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ flexShrink: 1, maxHeight: height * MAX_CONTENT_HEIGHT_RATIO }}
        contentContainerStyle={{
          gap: CARD_GAP,
          paddingHorizontal: SCREEN_PADDING,
          paddingBottom: SCREEN_PADDING,
        }}
      >
        {children}
      </ScrollView>
      {footer !== undefined && (
        <View className="gap-2 border-t border-border px-gutter py-3">{footer}</View>
      )}
    </ActionSheet>
  );
}
