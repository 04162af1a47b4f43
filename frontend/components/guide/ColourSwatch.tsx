import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Colour } from '@/api/generated/endpoints';
import { COLOUR_SWATCHES } from '@/constants/crystalLabels';

interface ColourSwatchProps {
  colour: Colour;
}

/** A decorative dot. Show the colour's label beside it. */
export function ColourSwatch({ colour }: ColourSwatchProps): ReactNode {
  return (
    <View aria-hidden className="h-4 w-4 overflow-hidden rounded-full border border-border">
      <LinearGradient
        colors={COLOUR_SWATCHES[colour]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
