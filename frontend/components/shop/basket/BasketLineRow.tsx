import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { BasketLine } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getLineCaption, isQtyAdjustable } from '@/utils/basket';
import { formatMoney } from '@/utils/money';
import { BasketLineTags } from './BasketLineTags';
import { QuantityStepper } from './QuantityStepper';

interface BasketLineRowProps {
  line: BasketLine;
  isDisabled: boolean;
  onQtyChange: (qty: number) => void;
  onRemove: () => void;
}

export function BasketLineRow({
  line,
  isDisabled,
  onQtyChange,
  onRemove,
}: BasketLineRowProps): ReactNode {
  const router = useRouter();
  const caption = getLineCaption(line);

  function openProduct(): void {
    router.navigate({ pathname: '/products/[id]', params: { id: line.productId } });
  }

  return (
    <View className="flex-row items-start gap-3 p-3">
      <Pressable
        role="link"
        aria-label={`View ${line.title}`}
        onPress={openProduct}
        className="active:opacity-70"
      >
        <ProductImage
          product={line}
          className={clsx('h-[68px] w-[68px] rounded-xl', line.isSoldOut && 'opacity-50')}
        />
      </Pressable>
      <View className="min-h-[68px] flex-1 justify-between gap-1">
        <View className="pr-8">
          <Text variant="bodyStrong" className="leading-5">
            {line.title}
          </Text>
          {caption !== null && (
            <Text variant="caption" color="foregroundMuted" className="mt-0.5">
              {caption}
            </Text>
          )}
        </View>
        <View className="flex-row flex-wrap items-center gap-1">
          <BasketLineTags line={line} />
          {isQtyAdjustable(line) && (
            <QuantityStepper line={line} isDisabled={isDisabled} onChange={onQtyChange} />
          )}
          <Text variant="bodyStrong" hasTabularFigures className="ml-auto">
            {formatMoney(line.qty * line.unitPriceMinor)}
          </Text>
        </View>
      </View>
      <View className="absolute right-0 top-0">
        <IconButton
          icon={X}
          label={`Remove ${line.title}`}
          variant="plain"
          isDisabled={isDisabled}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
