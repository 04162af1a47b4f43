import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/theme';

// The display font has no tabular figures.
const DIGIT_STYLE = {
  fontFamily: FONT_FAMILIES['sans-semibold'],
  lineHeight: TYPE_SCALE.title.lineHeight,
};

interface CountdownTileProps {
  digits: string;
  unit: string;
}

export const CountdownTile = memo(function CountdownTile({
  digits,
  unit,
}: CountdownTileProps): ReactNode {
  return (
    <View className="flex-1 items-center rounded-xl border border-white/10 bg-white/10 pb-2 pt-1.5">
      <Text
        variant={digits.length > 2 ? 'section' : 'title'}
        color="accent"
        hasTabularFigures
        maxFontSizeMultiplier={1.15}
        style={DIGIT_STYLE}
      >
        {digits}
      </Text>
      <Text variant="label" color="onHeroMuted" maxFontSizeMultiplier={1.3}>
        {unit}
      </Text>
    </View>
  );
});
