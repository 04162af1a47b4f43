import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ItemPhoto } from '@/components/collection/ItemPhoto';
import { Icon } from '@/components/ui/Icon';
import { PhotoBadge } from '@/components/ui/PhotoBadge';

interface PhotoTileProps {
  photoId: string;
  index: number;
  onMakeCover: () => void;
  onRemove: () => void;
}

export function PhotoTile({ photoId, index, onMakeCover, onRemove }: PhotoTileProps): ReactNode {
  const isCover = index === 0;
  return (
    <View className="aspect-square overflow-hidden rounded-card bg-surface-muted">
      <Pressable
        role="button"
        aria-label={isCover ? 'Cover photo' : `Make photo ${index + 1} the cover`}
        disabled={isCover}
        onPress={onMakeCover}
        className="flex-1 items-start justify-end p-1.5 active:opacity-70"
      >
        <ItemPhoto photoId={photoId} />
        {isCover && <PhotoBadge label="Cover" />}
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Remove photo ${index + 1}`}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1.5 active:opacity-60"
      >
        <View className="rounded-full bg-black/60 p-1">
          <Icon icon={X} size={16} color="onHero" />
        </View>
      </Pressable>
    </View>
  );
}
