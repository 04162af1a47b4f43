import { Image } from 'expo-image';
import { useCallback, useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { HeroGradient } from '@/components/ui/HeroGradient';
import { Text } from '@/components/ui/Text';
import { SCREEN_PADDING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { CardCaptureContext } from './CardCaptureContext';
import {
  CARD_HEIGHT_PIXELS,
  CARD_WIDTH_PIXELS,
  getCaptureSize,
  getCardSizeInPoints,
} from './cardDimensions';

const ASPECT_RATIO = CARD_WIDTH_PIXELS / CARD_HEIGHT_PIXELS;
/** Keeps the Share button within the sheet's maximum height on a short screen. */
const MAX_WINDOW_HEIGHT_RATIO = 0.5;
const FADE_IN_DURATION_MS = 250;

interface ShareCardPreviewProps {
  card: ReactNode;
  /** The captured PNG, or null to capture `card`. */
  imageUri: string | null;
  /** Both callbacks need a stable identity; a change repeats the capture. */
  onCapture: (imageUri: string) => void;
  onCaptureError: () => void;
}

/** Renders `card` behind a placeholder, captures it, and then shows the captured image. */
export function ShareCardPreview({
  card,
  imageUri,
  onCapture,
  onCaptureError,
}: ShareCardPreviewProps): ReactNode {
  const { accent } = useThemeColors();
  const windowSize = useWindowDimensions();
  const cardRef = useRef<View>(null);
  const width = Math.min(
    windowSize.width - 2 * SCREEN_PADDING,
    windowSize.height * MAX_WINDOW_HEIGHT_RATIO * ASPECT_RATIO,
  );

  const captureCard = useCallback(() => {
    captureRef(cardRef, { format: 'png', fileName: 'fernstone-card', ...getCaptureSize() }).then(
      onCapture,
      onCaptureError,
    );
  }, [onCapture, onCaptureError]);

  return (
    <View
      className="self-center overflow-hidden rounded"
      style={{ width, aspectRatio: ASPECT_RATIO }}
    >
      {imageUri === null && (
        // Without collapsable={false}, view flattening removes the native view that is captured.
        <View
          ref={cardRef}
          testID="share-card"
          collapsable={false}
          aria-hidden
          style={{ position: 'absolute', ...getCardSizeInPoints() }}
        >
          <CardCaptureContext value={captureCard}>{card}</CardCaptureContext>
        </View>
      )}
      <HeroGradient />
      {imageUri === null ? (
        <View className="flex-1 items-center justify-center gap-3 p-4">
          <ActivityIndicator aria-hidden color={accent} />
          <Text variant="captionMedium" color="onHeroMuted" className="text-center">
            Making your card…
          </Text>
        </View>
      ) : (
        <Image
          accessible
          accessibilityLabel="Preview of your card"
          source={imageUri}
          cachePolicy="none"
          transition={FADE_IN_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
