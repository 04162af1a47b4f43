import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { FriendStatus } from '@/api/generated/endpoints';

export interface FriendAction {
  endpointName: 'removeFriend' | 'blockCustomer' | 'reportCustomerName';
  /** The statuses of the friends whose menu offers the action. */
  statuses: FriendStatus[];
  icon: LucideIcon;
  label: string;
  formatQuestion: (displayName: string) => string;
  consequence: string;
  successMessage: string;
}

export const FRIEND_ACTIONS: FriendAction[] = [
  {
    endpointName: 'removeFriend',
    statuses: ['accepted'],
    icon: UserRoundMinus,
    label: 'Remove friend',
    formatQuestion: (displayName) => `Remove ${displayName}?`,
    consequence: 'You’ll leave each other’s leaderboards. We won’t tell them.',
    successMessage: 'Friend removed',
  },
  {
    endpointName: 'removeFriend',
    statuses: ['outgoing'],
    icon: UserRoundMinus,
    label: 'Withdraw request',
    formatQuestion: (displayName) => `Withdraw your request to ${displayName}?`,
    consequence: 'You can ask again with their invite code.',
    successMessage: 'Request withdrawn',
  },
  {
    endpointName: 'blockCustomer',
    statuses: ['accepted', 'incoming', 'outgoing'],
    icon: Ban,
    label: 'Block',
    formatQuestion: (displayName) => `Block ${displayName}?`,
    consequence:
      'They won’t see your points or be able to send you requests. We won’t tell them, and you can unblock them later.',
    successMessage: 'Blocked',
  },
  {
    endpointName: 'reportCustomerName',
    statuses: ['accepted', 'incoming', 'outgoing'],
    icon: Flag,
    label: 'Report name',
    formatQuestion: (displayName) => `Report the name “${displayName}”?`,
    consequence:
      'We’ll look at it, and hide it if it’s offensive. They won’t know who reported it.',
    successMessage: 'Thank you. We’ll take a look.',
  },
];
