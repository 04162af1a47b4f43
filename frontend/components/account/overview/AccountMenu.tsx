import { useRouter } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import Package from 'lucide-react-native/icons/package';
import Ticket from 'lucide-react-native/icons/ticket';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import type { Friend, Order, Prize } from '@/api/generated/endpoints';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useServerClock } from '@/hooks/useServerClock';
import { formatCount } from '@/utils/counts';
import { countAddablePrizes } from '@/utils/prizes';
import { OrdersTag } from './OrdersTag';

interface AccountMenuProps {
  orders: Order[];
  prizes: Prize[];
  friends: Friend[];
}

export function AccountMenu({ orders, prizes, friends }: AccountMenuProps): ReactNode {
  const router = useRouter();
  const prizeCount = useServerClock((nowMs) => countAddablePrizes(prizes, nowMs));
  const requestCount = friends.filter((friend) => friend.status === 'incoming').length;
  return (
    <ListGroup>
      <ListRow
        icon={Package}
        title="Orders"
        trailing={<OrdersTag orders={orders} />}
        onPress={() => router.navigate('/orders')}
      />
      <ListRow
        icon={Gift}
        title="Prizes and gifts"
        trailing={prizeCount > 0 && <Tag label={`${prizeCount} ready`} />}
        onPress={() => router.navigate('/prizes')}
      />
      <ListRow
        icon={UsersRound}
        title="Friends"
        trailing={requestCount > 0 && <Tag label={formatCount(requestCount, 'request')} />}
        onPress={() => router.navigate('/friends')}
      />
      <ListRow
        icon={Ticket}
        title="Enter a claim code"
        onPress={() => router.navigate('/claim-code')}
      />
    </ListGroup>
  );
}
