import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Product } from '@/api/generated/endpoints';
import { OwnershipTag } from '@/components/collection/OwnershipTag';
import { HazardTile } from '@/components/guide/detail/HazardTile';
import { listProductTags } from '@/components/shop/productTags';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useCrystal } from '@/hooks/useCrystal';
import { formatWeekdayDate } from '@/utils/dateFormatting';
import { formatMoney } from '@/utils/money';
import { DeliveryAndReturns } from './DeliveryAndReturns';
import { GuideEntryCard } from './GuideEntryCard';

interface ProductArticleProps {
  product: Product;
}

export function ProductArticle({ product }: ProductArticleProps): ReactNode {
  const crystal = useCrystal(product.crystalId);
  const publicDate = formatWeekdayDate(new Date(product.publicFrom));

  return (
    <View className="-mt-6 gap-3 rounded-t-hero bg-background p-gutter">
      <View className="gap-1">
        {product.deliveryName !== null && (
          <Text variant="overline" color="accentForeground">
            {product.deliveryName}
          </Text>
        )}
        <Text role="heading" variant="heading">
          {product.title}
        </Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-1.5">
        <Text variant="section" className="mr-1.5">
          {formatMoney(product.priceMinor)}
        </Text>
        {listProductTags(product).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
        <OwnershipTag crystalId={product.crystalId} />
      </View>
      <OfflineBanner detail="Stock may have changed." />
      {product.description !== '' && (
        <Text selectable className="mb-1 leading-6">
          {product.description}
        </Text>
      )}
      {product.isEarlyAccess && !product.isSoldOut && (
        <Notice icon={Sparkles} message={`Yours first until ${publicDate}`} />
      )}
      {crystal?.hazards.map((hazard) => (
        <HazardTile key={hazard.warning} hazard={hazard} />
      ))}
      {crystal && <GuideEntryCard crystal={crystal} />}
      <DeliveryAndReturns />
    </View>
  );
}
