import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Prize } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useServerClock } from '@/hooks/useServerClock';
import { describePrizeDate, getPrizeStatus, PRIZE_KIND_LABELS } from '@/utils/prizes';
import { AddPrizeButton } from './AddPrizeButton';

const STATUS_TAGS = {
  unassigned: { label: 'Coming soon', tone: 'warning', icon: Hourglass },
  awarded: { label: 'Ready to add', tone: 'accent', icon: Gift },
  inBasket: { label: 'In your basket', tone: 'success', icon: ShoppingBasket },
  redeemed: { label: 'Claimed', tone: 'neutral', icon: Check },
  expired: { label: 'Expired', tone: 'neutral', icon: Clock },
} as const;

interface PrizeCardProps {
  prize: Prize;
}

export function PrizeCard({ prize }: PrizeCardProps): ReactNode {
  const router = useRouter();
  const status = useServerClock((nowMs) => getPrizeStatus(prize, nowMs));
  const dateText = useServerClock((nowMs) => describePrizeDate(prize, nowMs));
  const { orderId } = prize;
  return (
    <Card className="mb-3 gap-3 p-3.5">
      <View accessible className="flex-row items-center gap-3.5">
        <ProductImage
          product={prize.product}
          className={clsx('h-20 w-20 rounded-xl', status === 'expired' && 'opacity-50')}
        />
        <View className="flex-1 items-start gap-0.5">
          <Text variant="overline" color="accentForeground">
            {PRIZE_KIND_LABELS[prize.kind]}
          </Text>
          <Text variant="row">{prize.product?.title ?? 'We’re choosing your piece'}</Text>
          <Text variant="caption" color="foregroundMuted">
            {dateText}
          </Text>
          <Tag {...STATUS_TAGS[status]} className="mt-1" />
        </View>
      </View>
      {/* The key stops a recycled card from keeping another prize's loading state. */}
      {status === 'awarded' && <AddPrizeButton key={prize.id} prizeId={prize.id} />}
      {status === 'inBasket' && (
        <Button
          label="View basket"
          variant="secondary"
          onPress={() => router.navigate('/basket')}
        />
      )}
      {status === 'redeemed' && orderId !== null && (
        <Button
          label="View order"
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/orders/[id]', params: { id: orderId } })}
        />
      )}
    </Card>
  );
}
