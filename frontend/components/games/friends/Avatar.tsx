import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { getNameInitial } from '@/utils/displayName';

interface AvatarProps {
  displayName: string;
  /** Fills the circle with champagne. */
  isHighlighted?: boolean;
  isLarge?: boolean;
}

export function Avatar({ displayName, isHighlighted, isLarge }: AvatarProps): ReactNode {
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
        {getNameInitial(displayName)}
      </Text>
    </View>
  );
}
