import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Photo } from '@/types/photo';
import { PhotoImage } from './PhotoImage';

interface PhotoThumbnailStripProps {
  photos: Photo[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function PhotoThumbnailStrip({
  photos,
  selectedIndex,
  onSelect,
}: PhotoThumbnailStripProps): ReactNode {
  return (
    <View role="tablist" className="flex-row flex-wrap justify-center gap-1">
      {photos.map(({ url, thumbnailUrl }, index) => (
        <Pressable
          key={index}
          role="tab"
          aria-label={`Photo ${index + 1}`}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          className={clsx(
            'rounded-xl border-2 p-0.5 active:opacity-70',
            index === selectedIndex ? 'border-accent' : 'border-transparent',
          )}
        >
          <View className="h-11 w-11 overflow-hidden rounded-lg">
            <PhotoImage photo={{ url: thumbnailUrl ?? url }} isCompact />
          </View>
        </Pressable>
      ))}
    </View>
  );
}
