import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Product } from '@/api/generated/endpoints';
import { OwnershipTag } from '@/components/collection/OwnershipTag';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useAddToBasket } from '@/hooks/useAddToBasket';
import { PriceChip } from './PriceChip';
import { ProductImage } from './ProductImage';
import { listProductTags } from './productTags';
import { QuickAddButton } from './QuickAddButton';

interface ProductCardProps {
  product: Product;
  /** The live session that featured the product. */
  liveSessionId?: string;
}

/** Fills the width and height of its cell. */
export function ProductCard({ product, liveSessionId }: ProductCardProps): ReactNode {
  const router = useRouter();
  const control = useAddToBasket(product, liveSessionId);
  const { isSoldOut } = control;

  function openDetail(): void {
    router.navigate({ pathname: '/products/[id]', params: { id: product.id, liveSessionId } });
  }

  return (
    <Card className="grow">
      <Pressable role="link" onPress={openDetail} className="grow active:opacity-70">
        <ProductImage
          product={product}
          size="full"
          className={clsx('aspect-[6/5]', isSoldOut && 'opacity-50')}
        />
        <View className="grow items-start gap-1 pl-3 pt-2.5">
          <Text variant="bodyStrong" numberOfLines={2} className="mr-1.5 leading-5">
            {product.title}
          </Text>
          <OwnershipTag crystalId={product.crystalId} />
        </View>
        <View className="min-h-[60px] items-start justify-center pl-3 pr-[52px]">
          <PriceChip priceMinor={product.priceMinor} isMuted={isSoldOut} />
        </View>
        <View className="absolute left-0 top-0 aspect-[6/5] w-full items-start justify-between p-2">
          {listProductTags({ ...product, isSoldOut }).map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      </Pressable>
      <View className="absolute bottom-2 right-2">
        <QuickAddButton title={product.title} control={control} />
      </View>
    </Card>
  );
}
