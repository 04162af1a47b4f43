import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CrystalIllustration } from '@/components/guide/illustration/CrystalIllustration';
import { Text } from '@/components/ui/Text';
import { useCrystal } from '@/hooks/useCrystal';
import { formatAttribution } from '@/utils/photoCredits';

const WINDOW_HEIGHT_RATIO = 0.26;

interface QuestionPhotoProps {
  crystalId: string;
  /** Adds the photo's title to its credit. The title usually names the crystal. */
  isAnswered: boolean;
}

export function QuestionPhoto({ crystalId, isAnswered }: QuestionPhotoProps): ReactNode {
  const { height } = useWindowDimensions();
  const crystal = useCrystal(crystalId);
  const [failureCount, setFailureCount] = useState(0);
  if (!crystal) return null;

  const photo = crystal.photos.at(0);
  // The guide stores every thumbnail, so that one still loads offline.
  const photoUrl = [photo?.url, photo?.thumbnailUrl][failureCount];
  const hasPhoto = photo !== undefined && photoUrl !== undefined;

  return (
    <View className="gap-1.5">
      <View
        aria-hidden
        className="overflow-hidden rounded-hero bg-surface-muted"
        style={{ height: height * WINDOW_HEIGHT_RATIO }}
      >
        {hasPhoto ? (
          <Image
            testID="question-photo"
            source={photoUrl}
            cachePolicy="memory-disk"
            onError={() => setFailureCount(failureCount + 1)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <CrystalIllustration crystal={crystal} />
        )}
      </View>
      <Text variant="caption" color="foregroundMuted">
        {hasPhoto
          ? `${isAnswered ? photo.title : 'Photo'} · ${formatAttribution(photo)}`
          : 'Illustration'}
      </Text>
    </View>
  );
}
