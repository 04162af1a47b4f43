import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Crystal, CrystalPhoto } from '@/api/generated/endpoints';
import { PhotoCarousel } from '@/components/ui/PhotoCarousel';
import { formatAttribution } from '@/utils/photoCredits';
import { LabelledIllustration } from './LabelledIllustration';

interface CrystalGalleryProps {
  crystal: Crystal;
  width: number;
  height: number;
  /** The height at the top that an illustration stays clear of. */
  topInset?: number;
  /** The height at the bottom that other content overlaps. */
  bottomInset?: number;
  renderOverlay?: (photo: CrystalPhoto) => ReactNode;
}

/** The photos of `crystal`, or its labelled illustration if it has none. */
export function CrystalGallery({
  crystal,
  topInset,
  ...carouselProps
}: CrystalGalleryProps): ReactNode {
  const { width, height, bottomInset } = carouselProps;
  const photos = useMemo(
    () => crystal.photos.map((photo) => ({ ...photo, caption: formatAttribution(photo) })),
    [crystal.photos],
  );

  if (photos.length > 0) {
    return <PhotoCarousel title={crystal.name} photos={photos} {...carouselProps} />;
  }

  return (
    <View style={{ width, height }}>
      <LabelledIllustration crystal={crystal} topInset={topInset} bottomInset={bottomInset} />
    </View>
  );
}
