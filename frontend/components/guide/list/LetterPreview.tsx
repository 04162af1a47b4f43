import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW } from '@/constants/theme';

const DIAMETER = 56;

interface LetterPreviewProps {
  letter: string;
  centerY: number;
}

/** Enlarges the letter that the user's finger is covering. */
export function LetterPreview({ letter, centerY }: LetterPreviewProps): ReactNode {
  return (
    <View
      className="absolute right-14 items-center justify-center rounded-full bg-primary"
      style={{
        top: centerY - DIAMETER / 2,
        width: DIAMETER,
        height: DIAMETER,
        boxShadow: FLOATING_SHADOW,
      }}
    >
      <Text variant="heading" color="onPrimary">
        {letter}
      </Text>
    </View>
  );
}
