import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Friend } from '@/api/generated/endpoints';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Avatar } from './Avatar';
import { RequestButtons } from './RequestButtons';

interface FriendSectionProps {
  title: string;
  friends: Friend[];
  onOpenMenu: (friend: Friend) => void;
}

/** Renders nothing if `friends` is empty. */
export function FriendSection({ title, friends, onOpenMenu }: FriendSectionProps): ReactNode {
  if (friends.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {friends.map((friend) => (
          <View key={friend.customerId}>
            <ListRow
              leading={<Avatar displayName={friend.displayName} />}
              title={friend.displayName}
              trailing={
                <IconButton
                  icon={Ellipsis}
                  variant="plain"
                  label={`Options for ${friend.displayName}`}
                  onPress={() => onOpenMenu(friend)}
                />
              }
            />
            {friend.status === 'incoming' && <RequestButtons sender={friend} />}
          </View>
        ))}
      </ListGroup>
    </>
  );
}
