import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface AvatarProps {
  displayName: string;
  /** Fills the circle with champagne. */
  isHighlighted?: boolean;
  isLarge?: boolean;
}

export function Avatar({ displayName, isHighlighted, isLarge }: AvatarProps): ReactNode {
  // Destructuring reads a whole code point, where an index would split a surrogate pair.
  const [initial] = displayName.toUpperCase();

  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full border border-accent',
        isLarge ? 'h-14 w-14' : 'h-10 w-10',
        isHighlighted ? 'bg-accent' : 'bg-accent-surface',
      )}
    >
      <Text
        variant={isLarge ? 'heading' : 'row'}
        color={isHighlighted ? 'onAccent' : 'accentForeground'}
        allowFontScaling={false}
      >
        {initial}
      </Text>
    </View>
  );
}
