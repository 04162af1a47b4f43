import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Crystal } from '@/api/generated/endpoints';
import { PhotoBadge } from '@/components/ui/PhotoBadge';
import { RADII } from '@/constants/theme';
import { formatAttribution } from '@/utils/photoCredits';
import { CrystalGallery } from './CrystalGallery';

interface CrystalHeroProps {
  crystal: Crystal;
  /** The visible height. The gallery extends further, under the rounded corners of the content. */
  height: number;
  scrollOffset: SharedValue<number>;
  onCreditPress: () => void;
}

/** The gallery at the top of the screen. It scrolls at half speed and stretches on overscroll. */
export function CrystalHero({
  crystal,
  height,
  scrollOffset,
  onCreditPress,
}: CrystalHeroProps): ReactNode {
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const galleryHeight = height + RADII.hero;
  const parallaxStyle = useAnimatedStyle(() => {
    const offset = isMotionReduced ? 0 : Math.min(scrollOffset.get(), galleryHeight);
    const scale = Math.max(1, 1 - offset / galleryHeight);
    return { transform: [{ translateY: offset / 2 }, { scale }] };
  });

  return (
    <Animated.View style={[{ marginBottom: -RADII.hero }, parallaxStyle]}>
      <CrystalGallery
        crystal={crystal}
        width={width}
        height={galleryHeight}
        topInset={top}
        bottomInset={RADII.hero}
        renderOverlay={(photo) => (
          <Pressable
            role="link"
            accessibilityHint="Opens the photo credits"
            onPress={onCreditPress}
            className="h-11 shrink justify-center active:opacity-70"
          >
            <PhotoBadge label={formatAttribution(photo)} />
          </Pressable>
        )}
      />
    </Animated.View>
  );
}
