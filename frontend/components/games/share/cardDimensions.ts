import { PixelRatio, Platform } from 'react-native';

export const CARD_WIDTH_PIXELS = 1080;
export const CARD_HEIGHT_PIXELS = 1350;

interface Size {
  width: number;
  height: number;
}

/**
 * Converts a length in image pixels to layout points. A card is laid out at one device pixel for
 * each image pixel, so its capture is identical and sharp at every density.
 */
export function convertToPoints(pixels: number): number {
  return pixels / PixelRatio.get();
}

export function getCardSizeInPoints(): Size {
  return { width: convertToPoints(CARD_WIDTH_PIXELS), height: convertToPoints(CARD_HEIGHT_PIXELS) };
}

/** react-native-view-shot takes its output size in points on iOS and in pixels on Android. */
export function getCaptureSize(): Size {
  if (Platform.OS === 'ios') return getCardSizeInPoints();
  return { width: CARD_WIDTH_PIXELS, height: CARD_HEIGHT_PIXELS };
}
