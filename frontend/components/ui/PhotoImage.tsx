import { Image, type ImageProps } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PHOTO_FADE_DURATION_MS } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOffline } from '@/store/lifecycleSlice';
import type { Photo } from '@/types/photo';
import { Icon } from './Icon';
import { Text } from './Text';

interface PhotoImageProps {
  photo: Photo;
  /** Shows the photo uncropped and decodes it at full resolution. */
  isZoomable?: boolean;
  /** Omits the failure message, which does not fit a small frame. */
  isCompact?: boolean;
  onLoad?: ImageProps['onLoad'];
}

/** Fills its parent with `photo`, or with its thumbnail if the full size fails to load. */
export function PhotoImage({ photo, isZoomable, isCompact, onLoad }: PhotoImageProps): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const [wasOffline, setWasOffline] = useState(isOffline);
  const [failedUrls, setFailedUrls] = useState<string[]>([]);

  // A change of connectivity retries the failed URLs.
  if (isOffline !== wasOffline) {
    setWasOffline(isOffline);
    setFailedUrls([]);
  }

  const sourceUrl = [photo.url, photo.thumbnailUrl].find((url) => url && !failedUrls.includes(url));
  const contentFit = isZoomable ? 'contain' : 'cover';

  if (!sourceUrl) {
    return (
      <View className="absolute inset-0 items-center justify-center gap-2 bg-surface-muted p-3">
        <Icon icon={ImageOff} size={isCompact ? 20 : 28} color="foregroundMuted" />
        {!isCompact && (
          <Text variant="caption" color="foregroundMuted" className="text-center">
            We couldn’t load this photo
          </Text>
        )}
      </View>
    );
  }

  return (
    <Image
      testID="photo-image"
      source={sourceUrl}
      accessibilityLabel=""
      placeholder={sourceUrl === photo.thumbnailUrl ? undefined : photo.thumbnailUrl}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={sourceUrl}
      cachePolicy="memory-disk"
      allowDownscaling={!isZoomable}
      transition={PHOTO_FADE_DURATION_MS}
      onLoad={onLoad}
      onError={() => setFailedUrls([...failedUrls, sourceUrl])}
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
