import { useEffect, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Product } from '@/api/generated/endpoints';
import { WishlistButton } from '@/components/collection/wishlist/WishlistButton';
import { BasketButton } from '@/components/shop/BasketButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { CollapsingHeader } from '@/components/ui/CollapsingHeader';
import { RADII } from '@/constants/theme';
import { useAddToBasket } from '@/hooks/useAddToBasket';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useCollapsingHeader } from '@/hooks/useCollapsingHeader';
import { useCrystal } from '@/hooks/useCrystal';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { trackUsageEvent } from '@/store/usageEvents';
import { ProductActions } from './ProductActions';
import { ProductArticle } from './ProductArticle';
import { ProductGallery } from './ProductGallery';

const GALLERY_HEIGHT_RATIO = 0.44;

interface ProductDetailProps {
  product: Product;
  liveSessionId?: string;
  onRefresh: () => unknown;
}

/** Fills a full-bleed Screen. */
export function ProductDetail({
  product,
  liveSessionId,
  onRefresh,
}: ProductDetailProps): ReactNode {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const crystal = useCrystal(product.crystalId);
  const control = useAddToBasket(product, liveSessionId);
  const refreshProps = usePullToRefresh(onRefresh);
  const { galleryHeight, collapseOffset, scrollOffset, handleScroll } =
    useCollapsingHeader(GALLERY_HEIGHT_RATIO);

  useEffect(() => {
    dispatch(trackUsageEvent('product_viewed'));
  }, [dispatch, product.id]);

  return (
    <>
      <CollapsingHeader
        title={product.title}
        actions={
          <>
            {crystal && <WishlistButton crystalId={crystal.id} />}
            <BasketButton />
          </>
        }
        scrollOffset={scrollOffset}
        collapseOffset={collapseOffset}
        hasPhoto={product.imageUrls.length > 0 || Boolean(crystal?.photos.length)}
      />
      <Animated.ScrollView
        onScroll={handleScroll}
        refreshControl={<RefreshControl progressViewOffset={top} {...refreshProps} />}
      >
        <ProductGallery product={product} height={galleryHeight + RADII.hero} />
        <ProductArticle product={{ ...product, isSoldOut: control.isSoldOut }} />
      </Animated.ScrollView>
      <ActionBar>
        <ProductActions crystalId={product.crystalId} control={control} />
      </ActionBar>
    </>
  );
}
