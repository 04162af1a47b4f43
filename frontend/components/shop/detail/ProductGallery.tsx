import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Product } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { PhotoBadge } from '@/components/ui/PhotoBadge';
import { PhotoCarousel } from '@/components/ui/PhotoCarousel';
import { RADII } from '@/constants/theme';
import { useCrystal } from '@/hooks/useCrystal';

interface ProductGalleryProps {
  product: Product;
  /** Includes the strip under the rounded corners of the content. */
  height: number;
}

/** The product's photos, or a fallback image that is labelled so that nobody takes it for one. */
export function ProductGallery({ product, height }: ProductGalleryProps): ReactNode {
  const { width } = useWindowDimensions();
  const crystal = useCrystal(product.crystalId);
  const photos = product.imageUrls.map((url, index) => ({
    url,
    thumbnailUrl: index === 0 ? (product.thumbnailUrl ?? undefined) : undefined,
  }));

  if (photos.length > 0) {
    return (
      <PhotoCarousel
        title={product.title}
        photos={photos}
        width={width}
        height={height}
        bottomInset={RADII.hero}
      />
    );
  }

  return (
    <View style={{ height }}>
      <ProductImage product={product} size="full" className="flex-1" />
      <View className="absolute left-gutter h-11 justify-center" style={{ bottom: RADII.hero }}>
        <PhotoBadge
          label={crystal?.photos.length ? 'Guide photo, not this piece' : 'Illustration'}
        />
      </View>
    </View>
  );
}
