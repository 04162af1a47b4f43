import type { ReactNode } from 'react';
import { ReservationCodeForm } from '@/components/account/ReservationCodeForm';
import { SignedInScreen } from '@/components/account/SignedInScreen';

export default function ReservationCodeScreen(): ReactNode {
  return (
    <SignedInScreen
      title="Enter a claim code"
      promptTitle="Sign in to add your claim"
      promptMessage="Pieces that you claim in a live sale are held in your account’s basket."
    >
      <ReservationCodeForm />
    </SignedInScreen>
  );
}
