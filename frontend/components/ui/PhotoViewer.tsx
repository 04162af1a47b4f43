import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';
import type { Photo } from '@/types/photo';
import { IconButton } from './IconButton';
import { PhotoThumbnailStrip } from './PhotoThumbnailStrip';
import { PhotoViewerPage } from './PhotoViewerPage';
import { Text } from './Text';

const MAX_SCALE = 3;
const DISMISS_DISTANCE = 100;

interface PhotoViewerProps {
  title: string;
  photos: Photo[];
  initialIndex: number;
  /** Receives the index of the photo that was on display. */
  onClose: (index: number) => void;
}

/** Full-screen photos: pinch or double-tap to zoom, swipe to page, drag vertically to close. */
export function PhotoViewer({ title, photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [gallerySize, setGallerySize] = useState({ width: 0, height: 0 });
  const caption = photos.at(index)?.caption;

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (released && Math.abs(translateY) > DISMISS_DISTANCE) scheduleOnRN(onClose, index);
  }

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onClose(index)}
    >
      <StatusBar style="light" />
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <View className="flex-1 bg-black" style={{ paddingTop: top, paddingBottom: bottom }}>
          <View className="flex-row items-center gap-3 px-gutter py-2.5">
            <IconButton icon={X} label="Close" onPress={() => onClose(index)} />
            <View className="flex-1">
              <Text role="heading" variant="row" color="onHero" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="caption" color="onHeroMuted">
                Pinch or double-tap to zoom
              </Text>
            </View>
          </View>
          <View
            className="flex-1"
            onLayout={({ nativeEvent }) => setGallerySize(nativeEvent.layout)}
          >
            <Gallery
              ref={galleryRef}
              data={photos}
              initialIndex={initialIndex}
              maxScale={MAX_SCALE}
              tapOnEdgeToItem={false}
              renderItem={(photo) => <PhotoViewerPage photo={photo} containerSize={gallerySize} />}
              onIndexChange={setIndex}
              onVerticalPull={handleVerticalPull}
            />
          </View>
          <View className="gap-3 px-gutter py-3">
            {caption !== undefined && (
              <Text variant="caption" color="onHeroMuted" className="text-center">
                {caption}
              </Text>
            )}
            {photos.length > 1 && (
              <PhotoThumbnailStrip
                photos={photos}
                selectedIndex={index}
                onSelect={(selectedIndex) => galleryRef.current?.setIndex(selectedIndex)}
              />
            )}
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
