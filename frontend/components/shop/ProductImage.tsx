import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product } from '@/api/generated/endpoints';
import { CrystalImage } from '@/components/guide/CrystalImage';
import { PHOTO_FADE_DURATION_MS } from '@/constants/theme';
import { useCrystal } from '@/hooks/useCrystal';
import { ProductPlaceholder } from './ProductPlaceholder';

interface ProductImageProps {
  /** A product, a basket or order line, or a prize's product. */
  product: Pick<Product, 'crystalId' | 'thumbnailUrl'> | null;
  /** Which size of the crystal's photo to use. */
  size?: 'thumbnail' | 'full';
  /** Sets the dimensions and corner radius. */
  className?: string;
}

/** The product's own image, else its crystal's, else a neutral drawing. */
export function ProductImage({
  product,
  size = 'thumbnail',
  className,
}: ProductImageProps): ReactNode {
  const crystal = useCrystal(product?.crystalId ?? null);
  // A URL rather than a flag, because a recycled card keeps its state for the next product.
  const [failedUrl, setFailedUrl] = useState<string>();
  const imageUrl = product?.thumbnailUrl === failedUrl ? null : product?.thumbnailUrl;

  if (!imageUrl && crystal) {
    return <CrystalImage crystal={crystal} size={size} className={className} />;
  }

  return (
    <View aria-hidden className={clsx('overflow-hidden bg-surface-muted', className)}>
      {imageUrl ? (
        <Image
          testID="product-photo"
          source={imageUrl}
          recyclingKey={imageUrl}
          cachePolicy="memory-disk"
          transition={PHOTO_FADE_DURATION_MS}
          onError={() => setFailedUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ProductPlaceholder />
      )}
    </View>
  );
}
