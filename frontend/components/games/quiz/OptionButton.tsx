import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const OPTION_LETTERS = 'ABCD';

const STATUS_STYLES = {
  idle: { rowClassName: 'border-border bg-surface', markerClassName: 'bg-surface-muted' },
  selected: { rowClassName: 'border-primary bg-accent-surface', markerClassName: 'bg-primary' },
  correct: { rowClassName: 'border-success bg-success-surface', markerClassName: 'bg-success' },
  incorrect: { rowClassName: 'border-danger bg-danger-surface', markerClassName: 'bg-danger' },
};

interface OptionButtonProps {
  label: string;
  index: number;
  isSelected: boolean;
  /** Undefined until the answer is revealed, which disables the option. */
  isCorrect: boolean | undefined;
  onPress: () => void;
}

function getOptionStatus(
  isSelected: boolean,
  isCorrect: boolean | undefined,
): keyof typeof STATUS_STYLES {
  if (isCorrect) return 'correct';
  if (!isSelected) return 'idle';
  return isCorrect === undefined ? 'selected' : 'incorrect';
}

export function OptionButton({
  label,
  index,
  isSelected,
  isCorrect,
  onPress,
}: OptionButtonProps): ReactNode {
  const status = getOptionStatus(isSelected, isCorrect);
  const { rowClassName, markerClassName } = STATUS_STYLES[status];
  const isMarked = status === 'correct' || status === 'incorrect';

  return (
    <Pressable
      role="radio"
      aria-label={isMarked ? `${label}, ${status}` : label}
      aria-checked={isSelected}
      disabled={isCorrect !== undefined}
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 rounded-card border-2 px-3 py-2 active:opacity-70',
        rowClassName,
      )}
    >
      <View className={clsx('h-8 w-8 items-center justify-center rounded-full', markerClassName)}>
        {isMarked ? (
          <Icon icon={isCorrect ? Check : X} size={18} color="surface" />
        ) : (
          <Text
            variant="captionStrong"
            color={isSelected ? 'onPrimary' : 'foregroundMuted'}
            maxFontSizeMultiplier={1.3}
          >
            {OPTION_LETTERS[index]}
          </Text>
        )}
      </View>
      <Text variant="bodyMedium" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
