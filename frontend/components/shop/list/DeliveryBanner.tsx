import { format } from 'date-fns/format';
import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Delivery } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { HeroCard } from '@/components/ui/HeroCard';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

interface DeliveryBannerProps {
  delivery: Delivery;
}

export function DeliveryBanner({ delivery: { name, product } }: DeliveryBannerProps): ReactNode {
  const router = useRouter();
  const isTextLarge = useIsTextLarge();
  const publicDate = format(new Date(product.publicFrom), 'd\u00a0MMMM');
  return (
    <Pressable
      role="link"
      onPress={() => router.navigate({ pathname: '/products', params: { deliveryName: name } })}
      className="active:opacity-80"
    >
      <HeroCard hasMotif={false} className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="overline" color="accent">
            {product.isEarlyAccess ? 'Early access' : 'New delivery'}
          </Text>
          <Text variant="section" color="onHero">
            {name}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {product.isEarlyAccess ? `Yours first until ${publicDate}` : `Arrived ${publicDate}`}
          </Text>
          <View className="mt-1 flex-row items-center gap-1.5">
            <Text variant="captionStrong" color="accent" className="shrink">
              See the pieces
            </Text>
            <Icon icon={ArrowRight} size={15} color="accent" />
          </View>
        </View>
        {!isTextLarge && (
          <View className="-my-1 w-[38%] rounded-b-card rounded-t-[72px] border border-accent p-1">
            <ProductImage
              product={product}
              size="full"
              className="aspect-[9/10] rounded-b-xl rounded-t-[68px]"
            />
          </View>
        )}
      </HeroCard>
    </Pressable>
  );
}
