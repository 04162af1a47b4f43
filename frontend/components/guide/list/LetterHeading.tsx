import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface LetterHeadingProps {
  letter: string;
  /** True for the copy pinned above the list, which screen readers skip. */
  isSticky: boolean;
}

export function LetterHeading({ letter, isSticky }: LetterHeadingProps): ReactNode {
  return (
    <View aria-hidden={isSticky} className="bg-background px-gutter pb-0.5 pt-2">
      <Text role="heading" variant="row" color="accentForeground">
        {letter}
      </Text>
    </View>
  );
}
