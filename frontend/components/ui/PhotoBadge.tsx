import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface PhotoBadgeProps {
  label: string;
}

/** One line of text that stays legible over any photo. */
export function PhotoBadge({ label }: PhotoBadgeProps): ReactNode {
  return (
    <View className="max-w-full rounded-full bg-black/60 px-2.5 py-1">
      <Text
        variant="label"
        color="onHero"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}
