import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Prize } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface PrizePanelProps {
  title: string;
  message: string;
  product?: Prize['product'];
  /** The button for the next step. */
  children?: ReactNode;
}

export function PrizePanel({ title, message, product, children }: PrizePanelProps): ReactNode {
  return (
    <View
      aria-live="polite"
      className="gap-3 rounded-card border border-accent bg-accent-surface p-4"
    >
      <View className="flex-row items-center gap-3">
        {product ? (
          <ProductImage product={product} className="h-16 w-16 rounded-xl" />
        ) : (
          <View className="h-14 w-14 items-center justify-center rounded-full bg-accent">
            <Icon icon={Gift} size={26} color="onAccent" />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="overline" color="accentForeground">
            Your streak gift
          </Text>
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="foregroundMuted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
