import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { ItemPhoto } from '@/components/collection/ItemPhoto';
import { CrystalIllustration } from '@/components/guide/illustration/CrystalIllustration';
import { Card } from '@/components/ui/Card';
import { PhotoBadge } from '@/components/ui/PhotoBadge';
import { Text } from '@/components/ui/Text';
import { UNLINKED_ITEM_ILLUSTRATION } from '@/constants/collectionArtwork';
import { TYPE_SCALE } from '@/constants/theme';
import { formatEntryCaption, type CollectionEntry } from '@/utils/collection/collectionEntries';
import { formatCount } from '@/utils/counts';

/** On a narrower screen, a name such as "Rhodochrosite" would break mid-word at its usual size. */
const MIN_WIDTH_FOR_LARGE_NAME = 360;

interface CollectionCardProps {
  entry: CollectionEntry;
}

// Memoised, so that a keystroke renders only the cards that it changes.
export const CollectionCard = memo(function CollectionCard({
  entry,
}: CollectionCardProps): ReactNode {
  const router = useRouter();
  const isNarrowScreen = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_NAME;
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
      <View className="py-2.5 pl-3 pr-1.5">
        <Text variant="row" numberOfLines={2} style={isNarrowScreen && TYPE_SCALE.body}>
          {name}
        </Text>
        <Text variant="caption" color="foregroundMuted" numberOfLines={2}>
          {formatEntryCaption(entry)}
        </Text>
      </View>
    </Card>
  );
});
