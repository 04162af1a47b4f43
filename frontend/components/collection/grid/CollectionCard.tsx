import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ItemPhoto } from '@/components/collection/ItemPhoto';
import { CrystalIllustration } from '@/components/guide/illustration/CrystalIllustration';
import { Card } from '@/components/ui/Card';
import { PhotoBadge } from '@/components/ui/PhotoBadge';
import { Text } from '@/components/ui/Text';
import { UNLINKED_ITEM_ILLUSTRATION } from '@/constants/collectionArtwork';
import { formatEntryCaption, type CollectionEntry } from '@/utils/collection/collectionEntries';
import { formatCount } from '@/utils/counts';

interface CollectionCardProps {
  entry: CollectionEntry;
}

// Memoised, so that a keystroke renders only the cards that it changes.
export const CollectionCard = memo(function CollectionCard({
  entry,
}: CollectionCardProps): ReactNode {
  const router = useRouter();
  const { item, crystal, name } = entry;
  const [coverPhotoId] = item.photoIds;

  function openItem(): void {
    Keyboard.dismiss();
    router.navigate(`/collection/${item.id}`);
  }

  return (
    <Card onPress={openItem} className="m-1.5 grow">
      <View aria-hidden className="aspect-square bg-surface-muted">
        {coverPhotoId ? (
          <ItemPhoto photoId={coverPhotoId} />
        ) : (
          <CrystalIllustration crystal={crystal ?? UNLINKED_ITEM_ILLUSTRATION} />
        )}
        {item.photoIds.length > 1 && (
          <View className="absolute bottom-2 right-2">
            <PhotoBadge label={formatCount(item.photoIds.length, 'photo')} />
          </View>
        )}
      </View>
      <View className="px-3 py-2.5">
        <Text variant="row" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="foregroundMuted" numberOfLines={1}>
          {formatEntryCaption(entry)}
        </Text>
      </View>
    </Card>
  );
});
