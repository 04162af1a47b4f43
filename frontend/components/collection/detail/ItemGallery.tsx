import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LabelledIllustration } from '@/components/guide/detail/LabelledIllustration';
import { PhotoCarousel } from '@/components/ui/PhotoCarousel';
import { UNLINKED_ITEM_ILLUSTRATION } from '@/constants/collectionArtwork';
import { RADII } from '@/constants/theme';
import type { Photo } from '@/types/photo';
import type { CollectionEntry } from '@/utils/collection/collectionEntries';

interface ItemGalleryProps {
  entry: CollectionEntry;
  photos: Photo[];
  /** The visible height. The gallery extends further, under the rounded corners of the content. */
  height: number;
}

export function ItemGallery({ entry, photos, height }: ItemGalleryProps): ReactNode {
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const size = { width, height: height + RADII.hero };
  return (
    <View style={{ ...size, marginBottom: -RADII.hero }}>
      {photos.length > 0 ? (
        <PhotoCarousel
          // An edit that changes the photos returns the carousel to the cover.
          key={entry.item.photoIds.join()}
          title={entry.name}
          photos={photos}
          bottomInset={RADII.hero}
          {...size}
        />
      ) : (
        <LabelledIllustration
          crystal={entry.crystal ?? UNLINKED_ITEM_ILLUSTRATION}
          topInset={top}
          bottomInset={RADII.hero}
        />
      )}
    </View>
  );
}
