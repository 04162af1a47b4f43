import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LiveBasket } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { useServerClock } from '@/hooks/useServerClock';
import { sumLineQty } from '@/utils/basket';
import { formatCount } from '@/utils/counts';
import { formatMoney } from '@/utils/money';
import { formatTimeRemaining } from '@/utils/timeRemaining';

interface LiveBasketCardProps {
  basket: LiveBasket;
}

/** Renders nothing from the basket's deadline onwards. */
export function LiveBasketCard({ basket }: LiveBasketCardProps): ReactNode {
  const router = useRouter();
  const { expiresAt, lines, subtotalMinor, title } = basket;
  const timeRemaining = useServerClock((nowMs) => formatTimeRemaining(expiresAt, nowMs) ?? '');
  const deadlineText = useRelativeTime(expiresAt);

  if (!timeRemaining) return null;

  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text role="heading" variant="bodyStrong">
          Your live-sale basket
        </Text>
        <Tag label={timeRemaining} tone="warning" icon={Clock} />
      </View>
      <View accessible className="flex-row items-center gap-3">
        <ProductImage product={lines[0] ?? null} className="h-16 w-16 rounded-xl" />
        <View className="flex-1 gap-0.5">
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="foregroundMuted">
            {formatCount(sumLineQty(lines), 'piece')} · {formatMoney(subtotalMinor)}
          </Text>
          <Text variant="caption" color="foregroundMuted">
            Held until {deadlineText}
          </Text>
        </View>
      </View>
      <Button label="View basket" onPress={() => router.navigate('/basket')} />
    </Card>
  );
}
