import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPhotoUri } from '@/store/collection/photoSlice';

const FADE_IN_DURATION_MS = 120;

interface ItemPhotoProps {
  photoId: string;
}

/** Fills its parent with one of the user's photos, or with a note that it awaits a restore. */
export function ItemPhoto({ photoId }: ItemPhotoProps): ReactNode {
  const uri = useAppSelector((state) => selectPhotoUri(state, photoId));

  if (!uri) {
    return (
      <View className="absolute inset-0 items-center justify-center gap-1 bg-surface-muted p-1">
        <Icon icon={CloudDownload} size={24} color="foregroundMuted" />
        <Text
          variant="label"
          color="foregroundMuted"
          maxFontSizeMultiplier={1.2}
          className="text-center"
        >
          Not restored yet
        </Text>
      </View>
    );
  }

  return (
    <Image
      testID="item-photo"
      source={uri}
      accessibilityLabel=""
      recyclingKey={photoId}
      cachePolicy="memory"
      transition={FADE_IN_DURATION_MS}
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
