import type { ReactNode } from 'react';
import type { Customer } from '@/api/generated/endpoints';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectIsOffline } from '@/store/lifecycleSlice';
import { GuestBanner } from './GuestBanner';
import { ProfileBanner } from './ProfileBanner';
import { ProfileSkeleton } from './ProfileSkeleton';

interface AccountBannerProps {
  customer: Customer | undefined;
  hasError: boolean;
  onRetry: () => unknown;
}

/** The top of the Me tab in its guest, loading, error and loaded states. */
export function AccountBanner({ customer, hasError, onRetry }: AccountBannerProps): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isOffline = useAppSelector(selectIsOffline);

  if (!isSignedIn) return <GuestBanner />;
  if (!customer && hasError) {
    return <RetryNotice message="We couldn’t load your account." onRetry={onRetry} />;
  }
  if (!customer) return <ProfileSkeleton />;

  return (
    <>
      <ProfileBanner customer={customer} />
      {hasError && !isOffline && (
        <RetryNotice message="Some of this may be out of date." onRetry={onRetry} />
      )}
    </>
  );
}
