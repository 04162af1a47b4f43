import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PickerButtonProps {
  /** Read by screen readers; not displayed. */
  label: string;
  /** Null displays `placeholder` and hides the clear button. */
  valueText: string | null;
  placeholder: string;
  leading: ReactNode;
  clearLabel: string;
  onPress: () => void;
  onClear: () => void;
}

/** The control of a FormField whose optional value comes from a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  leading,
  clearLabel,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const displayedText = valueText ?? placeholder;
  return (
    <View className="flex-row items-center rounded-control border border-border bg-surface">
      <Pressable
        role="button"
        aria-label={`${label}: ${displayedText}`}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-2.5 px-3.5 active:opacity-60"
      >
        {leading}
        <Text color={valueText === null ? 'foregroundMuted' : 'foreground'} className="shrink">
          {displayedText}
        </Text>
      </Pressable>
      {valueText !== null && (
        <IconButton icon={X} label={clearLabel} variant="plain" onPress={onClear} />
      )}
    </View>
  );
}
