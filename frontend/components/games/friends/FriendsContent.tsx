import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useListFriendsQuery } from '@/api/friendsApi';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { AddFriendButton } from './AddFriendButton';
import { FriendList } from './FriendList';
import { InviteCodeHero } from './InviteCodeHero';

export function FriendsContent(): ReactNode {
  const router = useRouter();
  const { currentData: friendList, error, refetch } = useListFriendsQuery();

  function renderFriends(): ReactNode {
    if (friendList) return <FriendList friends={friendList.items} />;
    if (!error) return <ListSkeleton rowCount={3} />;
    return <ErrorState title="We couldn’t load your friends" error={error} onRetry={refetch} />;
  }

  return (
    <ScrollContent onRefresh={refetch}>
      <OfflineBanner detail="Connect to make changes." />
      <InviteCodeHero />
      <AddFriendButton />
      {renderFriends()}
      <ListGroup>
        <ListRow
          icon={Trophy}
          title="Leaderboard"
          onPress={() => router.navigate('/games/leaderboard')}
        />
        <ListRow
          icon={Ban}
          title="Blocked people"
          onPress={() => router.navigate('/friends/blocked')}
        />
      </ListGroup>
    </ScrollContent>
  );
}
