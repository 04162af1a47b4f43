import type { ReactNode } from 'react';
import { SignedInScreen } from '@/components/account/SignedInScreen';
import { BlockedCustomerList } from '@/components/games/friends/BlockedCustomerList';

export default function BlockedCustomersScreen(): ReactNode {
  return (
    <SignedInScreen
      title="Blocked people"
      promptTitle="Your blocked list"
      promptMessage="Sign in to see who you’ve blocked."
    >
      <BlockedCustomerList />
    </SignedInScreen>
  );
}
