import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import type { Photo } from '@/types/photo';
import { PhotoBadge } from './PhotoBadge';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

/** Leaves vertical drags to the enclosing scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
}

interface PhotoCarouselProps<Item extends Photo> {
  /** Names the subject for screen readers and in the viewer. */
  title: string;
  /** At least one photo. */
  photos: Item[];
  width: number;
  height: number;
  /** The height at the bottom that other content overlaps. */
  bottomInset?: number;
  /** Renders content for the current photo in the bottom left corner. */
  renderOverlay?: (photo: Item) => ReactNode;
}

/** Swipeable photos with a counter. A tap opens the full-screen viewer. */
export function PhotoCarousel<Item extends Photo>({
  title,
  photos,
  width,
  height,
  bottomInset = 0,
  renderOverlay,
}: PhotoCarouselProps<Item>): ReactNode {
  const carouselRef = useRef<CarouselRef>(null);
  // A press that ends during a scroll is part of the swipe, and must not open the viewer.
  const isScrollingRef = useRef(false);
  const [snappedIndex, setSnappedIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const currentIndex = Math.min(snappedIndex, photos.length - 1);
  const currentPhoto = photos[currentIndex];

  function closeViewer(index: number): void {
    setIsViewerOpen(false);
    carouselRef.current?.scrollTo({ index, animated: false });
  }

  return (
    <View style={{ width, height }} className="bg-surface-muted">
      <Carousel
        ref={carouselRef}
        data={photos}
        style={{ width, height }}
        scrollEnabled={photos.length > 1}
        onConfigurePanGesture={configurePanGesture}
        onScrollStart={() => (isScrollingRef.current = true)}
        onSnapToItem={(index) => {
          isScrollingRef.current = false;
          setSnappedIndex(index);
        }}
        renderItem={({ item, index }) => (
          <Pressable
            role="button"
            aria-label={`${title}, photo ${index + 1} of ${photos.length}`}
            accessibilityHint="Opens the photo full screen"
            onPress={() => setIsViewerOpen(!isScrollingRef.current)}
            style={{ width, height }}
          >
            <PhotoImage photo={item} />
          </Pressable>
        )}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-[5%] h-11 flex-row items-center gap-3"
        style={{ bottom: bottomInset }}
      >
        {currentPhoto && renderOverlay?.(currentPhoto)}
        {photos.length > 1 && (
          <View aria-hidden className="pointer-events-none ml-auto">
            <PhotoBadge label={`${currentIndex + 1} / ${photos.length}`} />
          </View>
        )}
      </View>
      {isViewerOpen && (
        <PhotoViewer
          title={title}
          photos={photos}
          initialIndex={currentIndex}
          onClose={closeViewer}
        />
      )}
    </View>
  );
}
