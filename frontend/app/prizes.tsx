import type { ReactNode } from 'react';
import { PrizeList } from '@/components/account/prizes/PrizeList';
import { SignedInScreen } from '@/components/account/SignedInScreen';

export default function PrizesScreen(): ReactNode {
  return (
    <SignedInScreen
      title="Prizes and gifts"
      promptTitle="Sign in to collect prizes"
      promptMessage="Quiz prizes and 7-day streak gifts are free with your next order."
    >
      <PrizeList />
    </SignedInScreen>
  );
}
