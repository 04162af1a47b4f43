import { useRouter } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Crystal } from '@/api/generated/endpoints';
import { CollapsingHeader } from '@/components/ui/CollapsingHeader';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCollapsingHeader } from '@/hooks/useCollapsingHeader';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { refreshCatalogueManually } from '@/store/guide/catalogueThunks';
import { CrystalArticle } from './CrystalArticle';
import { CrystalHero } from './CrystalHero';

const GALLERY_HEIGHT_RATIO = 0.42;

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
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const { galleryHeight, collapseOffset, scrollOffset, handleScroll } =
    useCollapsingHeader(GALLERY_HEIGHT_RATIO);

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
          height={galleryHeight}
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
