import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CollapsingHeader, HEADER_HEIGHT } from '@/components/guide/detail/CollapsingHeader';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPhotoUris } from '@/store/collection/photoSlice';
import type { CollectionEntry } from '@/utils/collection/collectionEntries';
import { ItemArticle } from './ItemArticle';
import { ItemGallery } from './ItemGallery';

const GALLERY_HEIGHT_RATIO = 0.44;

interface ItemDetailProps {
  entry: CollectionEntry;
}

/** Fills the free height of a full-bleed Screen, so an ActionBar can follow it. */
export function ItemDetail({ entry }: ItemDetailProps): ReactNode {
  const galleryHeight = Math.round(useWindowDimensions().height * GALLERY_HEIGHT_RATIO);
  const { top } = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const photoUris = useAppSelector(selectPhotoUris);
  const { photoIds } = entry.item;
  const photos = useMemo(
    () => photoIds.flatMap((id) => photoUris[id] ?? []).map((url) => ({ url })),
    [photoIds, photoUris],
  );

  return (
    <View className="flex-1">
      <CollapsingHeader
        title={entry.name}
        scrollOffset={scrollOffset}
        collapseOffset={galleryHeight - top - HEADER_HEIGHT}
        hasPhoto={photos.length > 0}
      />
      <Animated.ScrollView onScroll={handleScroll}>
        <ItemGallery entry={entry} photos={photos} height={galleryHeight} />
        <ItemArticle entry={entry} undownloadedPhotoCount={photoIds.length - photos.length} />
      </Animated.ScrollView>
    </View>
  );
}
