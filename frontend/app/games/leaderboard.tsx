import type { ReactNode } from 'react';
import { SignedInScreen } from '@/components/account/SignedInScreen';
import { LeaderboardContent } from '@/components/games/leaderboard/LeaderboardContent';

export default function LeaderboardScreen(): ReactNode {
  return (
    <SignedInScreen
      title="Leaderboard"
      promptTitle="Join the leaderboard"
      promptMessage="Sign in to earn points for daily cards and quizzes, and see how you compare with your friends each week."
    >
      <LeaderboardContent />
    </SignedInScreen>
  );
}
