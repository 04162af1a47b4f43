import { useWindowDimensions } from 'react-native';

/** Two columns of this total width each fit a long crystal name at the default font scale. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Returns true if the system font scale is too large for side-by-side content in this window. */
export function useIsTextLarge(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_TWO_COLUMN_WIDTH * fontScale;
}
