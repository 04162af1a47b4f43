import type { ReactNode } from 'react';
import { SignedInScreen } from '@/components/account/SignedInScreen';
import { FriendsContent } from '@/components/games/friends/FriendsContent';

export default function FriendsScreen(): ReactNode {
  return (
    <SignedInScreen
      title="Friends"
      promptTitle="Play with friends"
      promptMessage="Sign in to swap invite codes and share a weekly leaderboard."
    >
      <FriendsContent />
    </SignedInScreen>
  );
}
