import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { HERO_GRADIENT } from '@/constants/theme';
import type { ShareCardPhotos } from '@/hooks/useShareCardPhotos';
import { convertToPoints } from './cardDimensions';
import { ShareCardIllustration } from './ShareCardIllustration';

const BORDER_WIDTH_PIXELS = 3;
const PADDING_PIXELS = 9;

function createArchStyle(widthPixels: number): ViewStyle {
  const radius = convertToPoints(widthPixels / 2);
  return { borderTopLeftRadius: radius, borderTopRightRadius: radius };
}

interface ShareCardPictureProps {
  crystal: Crystal;
  photos: ShareCardPhotos;
  widthPixels: number;
  /** The picture shrinks below this height if its parent is shorter. */
  heightPixels: number;
}

/** The photo or illustration of `crystal` in an arched border. */
export function ShareCardPicture({
  crystal,
  photos,
  widthPixels,
  heightPixels,
}: ShareCardPictureProps): ReactNode {
  const photoUrl = photos.getPhotoUrl(crystal);

  return (
    <View
      className="shrink border-accent"
      style={{
        width: convertToPoints(widthPixels),
        height: convertToPoints(heightPixels),
        borderWidth: convertToPoints(BORDER_WIDTH_PIXELS),
        padding: convertToPoints(PADDING_PIXELS),
        backgroundColor: HERO_GRADIENT[1],
        ...createArchStyle(widthPixels),
      }}
    >
      <View
        className="flex-1 overflow-hidden"
        style={createArchStyle(widthPixels - 2 * (BORDER_WIDTH_PIXELS + PADDING_PIXELS))}
      >
        {photoUrl ? (
          <Image
            key={photoUrl}
            testID="share-card-photo"
            source={photoUrl}
            cachePolicy="memory-disk"
            onDisplay={() => photos.markUrlDisplayed(photoUrl)}
            onError={() => photos.markUrlFailed(photoUrl)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ShareCardIllustration crystal={crystal} />
        )}
      </View>
    </View>
  );
}
