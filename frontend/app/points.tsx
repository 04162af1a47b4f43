import type { ReactNode } from 'react';
import { PointsHistory } from '@/components/account/points/PointsHistory';
import { SignedInScreen } from '@/components/account/SignedInScreen';

export default function PointsScreen(): ReactNode {
  return (
    <SignedInScreen
      title="Your points"
      promptTitle="Sign in to see your points"
      promptMessage="Orders earn points, and every point is 1p off in your basket."
    >
      <PointsHistory />
    </SignedInScreen>
  );
}
