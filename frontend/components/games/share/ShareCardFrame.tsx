import { Image } from 'expo-image';
import { use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StarField } from '@/components/games/artwork/StarField';
import { FOLKLORE_DISCLAIMER } from '@/constants/copy';
import { CardCaptureContext } from './CardCaptureContext';
import { convertToPoints } from './cardDimensions';
import { ShareCardBackground } from './ShareCardBackground';
import { ShareCardText, type ShareCardTextVariant } from './ShareCardText';

const TWO_LINE_DISCLAIMER = FOLKLORE_DISCLAIMER.replace('. ', '.\n');

/** Returns the largest size at which `title` is likely to fit one line. */
function getTitleVariant(title: string): ShareCardTextVariant {
  if (title.length <= 11) return 'largeTitle';
  return title.length <= 16 ? 'mediumTitle' : 'smallTitle';
}

interface ShareCardFrameProps {
  overline: string;
  title: string;
  caption: string;
  /** One line for each picture. */
  credits?: string[];
  hasFolklore?: boolean;
  /** Defers the capture while an image in `children` is not yet displayed. */
  isLoading?: boolean;
  /** The picture, centred in the height that the text leaves. */
  children: ReactNode;
}

/** The layout of every share card: the Fernstone name, a picture, then the text. */
export function ShareCardFrame({
  overline,
  title,
  caption,
  credits,
  hasFolklore,
  isLoading = false,
  children,
}: ShareCardFrameProps): ReactNode {
  const captureCard = use(CardCaptureContext);
  const [isLogoLoading, setIsLogoLoading] = useState(true);

  useEffect(() => {
    if (!isLoading && !isLogoLoading) captureCard?.();
  }, [isLoading, isLogoLoading, captureCard]);

  return (
    <View className="flex-1" style={{ padding: convertToPoints(72), gap: convertToPoints(30) }}>
      <ShareCardBackground />
      <View className="flex-row items-center justify-center" style={{ gap: convertToPoints(9) }}>
        <Image
          testID="share-card-logo"
          source={require('@/assets/splash-icon.png')}
          onDisplay={() => setIsLogoLoading(false)}
          onError={() => setIsLogoLoading(false)}
          style={{ width: convertToPoints(84), height: convertToPoints(84) }}
        />
        <ShareCardText variant="brand">Fernstone</ShareCardText>
      </View>
      <View className="flex-1 items-center justify-center">
        <StarField />
        {children}
      </View>
      <View>
        <ShareCardText variant="overline" numberOfLines={2}>
          {overline}
        </ShareCardText>
        <ShareCardText variant={getTitleVariant(title)} numberOfLines={2}>
          {title}
        </ShareCardText>
        <ShareCardText variant="caption" numberOfLines={4}>
          {caption}
        </ShareCardText>
      </View>
      <View style={{ gap: convertToPoints(12), paddingHorizontal: convertToPoints(24) }}>
        {hasFolklore && <ShareCardText variant="footnote">{TWO_LINE_DISCLAIMER}</ShareCardText>}
        {credits && <ShareCardText variant="credit">{credits.join('\n')}</ShareCardText>}
      </View>
    </View>
  );
}
