import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { CollapsingHeader } from '@/components/ui/CollapsingHeader';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCollapsingHeader } from '@/hooks/useCollapsingHeader';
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
  const { galleryHeight, collapseOffset, scrollOffset, handleScroll } =
    useCollapsingHeader(GALLERY_HEIGHT_RATIO);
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
        collapseOffset={collapseOffset}
        hasPhoto={photos.length > 0}
      />
      <Animated.ScrollView onScroll={handleScroll}>
        <ItemGallery entry={entry} photos={photos} height={galleryHeight} />
        <ItemArticle entry={entry} undownloadedPhotoCount={photoIds.length - photos.length} />
      </Animated.ScrollView>
    </View>
  );
}
