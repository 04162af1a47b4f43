import { useRouter } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import type { LiveBasket } from '@/api/generated/endpoints';
import { ProductImage } from '@/components/shop/ProductImage';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useRelativeTime } from '@/hooks/useRelativeTime';
import { useServerClock } from '@/hooks/useServerClock';
import { describeReservedProducts } from '@/utils/liveEvents';

interface ReservationCardProps {
  basket: LiveBasket;
}

/** The customer's reservations from one session. It disappears at their deadline, offline too. */
export function LiveReservationCard({ basket }: ReservationCardProps): ReactNode {
  const router = useRouter();
  const { isPermissionMissing, requestPermission } = useNotificationPermission();
  const deadlineText = useRelativeTime(basket.expiresAt);
  const hasExpired = useServerClock((nowMs) => nowMs >= Date.parse(basket.expiresAt));

  if (hasExpired) return null;

  return (
    <ListGroup>
      <ListRow
        leading={
          <ProductImage product={basket.lines[0] ?? null} className="h-12 w-12 rounded-xl" />
        }
        title={describeReservedProducts(basket)}
        subtitle={`Held until ${deadlineText}`}
        onPress={() => router.navigate('/basket')}
      />
      {isPermissionMissing && (
        <Notice
          icon={BellRing}
          message="Get a reminder before it’s released"
          className="m-2"
          action={
            <TextButton
              label="Turn on"
              accessibilityLabel="Turn on claim reminders"
              onPress={requestPermission}
            />
          }
        />
      )}
    </ListGroup>
  );
}
