import { useRouter } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { RefreshControl, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Crystal } from '@/api/generated/endpoints';
import { useAppDispatch } from '@/hooks/useAppStore';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { refreshCatalogueManually } from '@/store/guide/catalogueThunks';
import { CollapsingHeader, HEADER_HEIGHT } from './CollapsingHeader';
import { CrystalArticle } from './CrystalArticle';
import { CrystalHero } from './CrystalHero';

const HERO_HEIGHT_RATIO = 0.42;

interface CrystalDetailProps {
  crystal: Crystal;
  /** Icon buttons for the right of the header. */
  headerActions?: ReactNode;
}

/** Fills the free height of a full-bleed Screen, so an ActionBar can follow it. */
export function CrystalDetail({ crystal, headerActions }: CrystalDetailProps): ReactNode {
  const router = useRouter();
  const dispatch = useAppDispatch();
  const refreshProps = usePullToRefresh(() => dispatch(refreshCatalogueManually()));
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const heroHeight = Math.round(height * HERO_HEIGHT_RATIO);
  const collapseOffset = heroHeight - top - HEADER_HEIGHT;

  function scrollToSection(sectionOffset: number): void {
    scrollViewRef.current?.scrollTo({
      y: collapseOffset + sectionOffset,
      animated: !isMotionReduced,
    });
  }

  function openPhotoCredits(): void {
    router.push({ pathname: '/photo-credits', params: { crystalId: crystal.id } });
  }

  return (
    <View className="flex-1">
      <CollapsingHeader
        title={crystal.name}
        actions={headerActions}
        scrollOffset={scrollOffset}
        collapseOffset={collapseOffset}
        hasPhoto={crystal.photos.length > 0}
      />
      <Animated.ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        refreshControl={
          // Without zIndex, the stretched hero would cover the iOS spinner.
          <RefreshControl {...refreshProps} progressViewOffset={top} style={{ zIndex: 1 }} />
        }
      >
        <CrystalHero
          crystal={crystal}
          height={heroHeight}
          scrollOffset={scrollOffset}
          onCreditPress={openPhotoCredits}
        />
        <CrystalArticle
          crystal={crystal}
          onScrollRequest={scrollToSection}
          onCreditPress={openPhotoCredits}
        />
      </Animated.ScrollView>
    </View>
  );
}
