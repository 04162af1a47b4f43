import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { useShareCardPhotos } from '@/hooks/useShareCardPhotos';
import { formatAttribution } from '@/utils/photoCredits';
import { convertToPoints } from './cardDimensions';
import { ShareCardFrame } from './ShareCardFrame';
import { ShareCardPicture } from './ShareCardPicture';
import { ShareCardText } from './ShareCardText';

const SINGLE_PICTURE_SIZE = { widthPixels: 630, heightPixels: 720 };
const CENTER_PICTURE_SIZE = { widthPixels: 432, heightPixels: 630 };
const SIDE_PICTURE_SIZE = { widthPixels: 228, heightPixels: 330 };

interface CrystalShareCardProps {
  crystal: Crystal;
  /** Up to two more crystals, shown smaller on the left and right. */
  sideCrystals?: Crystal[];
  overline: string;
  caption: string;
}

/** A card named after `crystal`. It always prints its photo credits and the folklore disclaimer. */
export function CrystalShareCard({
  crystal,
  sideCrystals = [],
  overline,
  caption,
}: CrystalShareCardProps): ReactNode {
  const crystals = [crystal, ...sideCrystals];
  const photos = useShareCardPhotos(crystals);
  const [leftCrystal, rightCrystal] = sideCrystals;
  const pictureSize = leftCrystal ? CENTER_PICTURE_SIZE : SINGLE_PICTURE_SIZE;

  function formatCredit(creditedCrystal: Crystal): string {
    const [photo] = creditedCrystal.photos;
    return photo && photos.getPhotoUrl(creditedCrystal)
      ? `${creditedCrystal.name} photo (cropped): ${formatAttribution(photo)}`
      : `${creditedCrystal.name} illustration: Fernstone`;
  }

  function renderSideCrystal(sideCrystal: Crystal): ReactNode {
    return (
      <View style={{ width: convertToPoints(SIDE_PICTURE_SIZE.widthPixels) }}>
        <ShareCardPicture crystal={sideCrystal} photos={photos} {...SIDE_PICTURE_SIZE} />
        <View style={{ height: convertToPoints(87), paddingTop: convertToPoints(12) }}>
          <ShareCardText variant="label" numberOfLines={2}>
            {sideCrystal.name}
          </ShareCardText>
        </View>
      </View>
    );
  }

  return (
    <ShareCardFrame
      overline={overline}
      title={crystal.name}
      caption={caption}
      credits={crystals.map(formatCredit)}
      hasFolklore
      isLoading={photos.isLoading}
    >
      <View
        className="flex-1 flex-row items-end"
        style={{ gap: convertToPoints(18), maxHeight: convertToPoints(pictureSize.heightPixels) }}
      >
        {leftCrystal && renderSideCrystal(leftCrystal)}
        <View className="h-full">
          <ShareCardPicture crystal={crystal} photos={photos} {...pictureSize} />
        </View>
        {rightCrystal && renderSideCrystal(rightCrystal)}
      </View>
    </ShareCardFrame>
  );
}
