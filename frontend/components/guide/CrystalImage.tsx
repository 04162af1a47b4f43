import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Crystal } from '@/api/generated/endpoints';
import { PHOTO_FADE_DURATION_MS } from '@/constants/theme';
import type { IllustratedCrystal } from '@/utils/illustration/types';
import { CrystalIllustration } from './illustration/CrystalIllustration';

interface CrystalImageProps {
  crystal: IllustratedCrystal & Pick<Crystal, 'photos'>;
  size: 'thumbnail' | 'full';
  /** Sets the dimensions and corner radius. */
  className?: string;
}

/** The first photo of `crystal`. It falls back to the prefetched thumbnail, then the illustration. */
export function CrystalImage({ crystal, size, className }: CrystalImageProps): ReactNode {
  // URLs rather than a flag, because a recycled list row keeps its state for the next crystal.
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const photo = crystal.photos.at(0);
  const candidateUrls = size === 'full' ? [photo?.url, photo?.thumbnailUrl] : [photo?.thumbnailUrl];
  const photoUrl = candidateUrls.find((url) => url && !failedUrls.includes(url));

  return (
    <View aria-hidden className={clsx('overflow-hidden bg-surface-muted', className)}>
      {photoUrl ? (
        <Image
          testID="crystal-photo"
          source={photoUrl}
          recyclingKey={photoUrl}
          cachePolicy="memory-disk"
          transition={PHOTO_FADE_DURATION_MS}
          contentFit="cover"
          onError={() =>
            setFailedUrls([...failedUrls.filter((url) => candidateUrls.includes(url)), photoUrl])
          }
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <CrystalIllustration crystal={crystal} />
      )}
    </View>
  );
}
