import { useWindowDimensions } from 'react-native';

const HEIGHT_TO_WIDTH_RATIO = 1.4;
const MAX_WIDTH = 290;

/** The card is taller than `minHeight` only when its text needs more room. */
export function useDailyCardSize(): { width: number; minHeight: number } {
  const width = Math.min(MAX_WIDTH, Math.round(useWindowDimensions().width * 0.68));
  return { width, minHeight: Math.round(width * HEIGHT_TO_WIDTH_RATIO) };
}
