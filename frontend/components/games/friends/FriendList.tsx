import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import type { Friend, FriendStatus } from '@/api/generated/endpoints';
import { EmptyState } from '@/components/ui/EmptyState';
import { FriendMenu } from './FriendMenu';
import { FriendSection } from './FriendSection';

const SECTIONS: { status: FriendStatus; title: string }[] = [
  { status: 'incoming', title: 'Requests' },
  { status: 'accepted', title: 'Your friends' },
  { status: 'outgoing', title: 'Waiting for a reply' },
];

interface FriendListProps {
  friends: Friend[];
}

export function FriendList({ friends }: FriendListProps): ReactNode {
  const [menuFriend, setMenuFriend] = useState<Friend | null>(null);

  return (
    <>
      {friends.length === 0 && (
        <EmptyState
          icon={UsersRound}
          title="No friends here yet"
          message="Share your code, or enter a friend’s, to start a weekly leaderboard together."
        />
      )}
      {SECTIONS.map(({ status, title }) => (
        <FriendSection
          key={status}
          title={title}
          friends={friends.filter((friend) => friend.status === status)}
          onOpenMenu={setMenuFriend}
        />
      ))}
      {menuFriend && <FriendMenu friend={menuFriend} onClose={() => setMenuFriend(null)} />}
    </>
  );
}
