import type { ReactNode } from 'react';
import { View } from 'react-native';
import { convertToPoints } from './cardDimensions';
import { ShareCardFrame } from './ShareCardFrame';

const MAX_ARTWORK_SIZE_PIXELS = 690;

interface ResultShareCardProps {
  /** An SVG of width and height "100%", whose colours do not depend on the theme. */
  artwork: ReactNode;
  overline: string;
  /** The result itself, such as "9 / 10", "2nd" or a badge's name. */
  figure: string;
  caption: string;
  /** Prints the folklore disclaimer. */
  hasFolklore?: boolean;
}

export function ResultShareCard({
  artwork,
  overline,
  figure,
  caption,
  hasFolklore,
}: ResultShareCardProps): ReactNode {
  return (
    <ShareCardFrame overline={overline} title={figure} caption={caption} hasFolklore={hasFolklore}>
      <View className="h-full" style={{ width: convertToPoints(MAX_ARTWORK_SIZE_PIXELS) }}>
        {artwork}
      </View>
    </ShareCardFrame>
  );
}
