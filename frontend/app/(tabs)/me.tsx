import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { AccountBanner } from '@/components/account/overview/AccountBanner';
import { AccountMenu } from '@/components/account/overview/AccountMenu';
import { HelpMenu } from '@/components/account/overview/HelpMenu';
import { LiveBasketCard } from '@/components/account/overview/LiveBasketCard';
import { SettingsMenu } from '@/components/account/overview/SettingsMenu';
import { SignOutButton } from '@/components/account/overview/SignOutButton';
import { BasketButton } from '@/components/shop/BasketButton';
import { FolkloreDisclaimer } from '@/components/ui/FolkloreDisclaimer';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TitleBar } from '@/components/ui/TitleBar';
import { useAccountOverview } from '@/hooks/useAccountOverview';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsSignedIn } from '@/store/account/sessionSlice';

export default function AccountScreen(): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { customer, liveBaskets, orders, prizes, friends, hasError, refreshOverview } =
    useAccountOverview();
  useScrollToTop(scrollViewRef);

  return (
    <Screen>
      <TitleBar title="Me" actions={isSignedIn && <BasketButton />} />
      {/* The key returns the list to its top at sign-in and sign-out. */}
      <ScrollContent
        key={String(isSignedIn)}
        ref={scrollViewRef}
        onRefresh={isSignedIn ? refreshOverview : undefined}
      >
        <OfflineBanner detail={customer && 'This may be out of date.'} />
        <AccountBanner customer={customer} hasError={hasError} onRetry={refreshOverview} />
        {liveBaskets.map((basket) => (
          <LiveBasketCard key={basket.liveSessionId} basket={basket} />
        ))}
        <AccountMenu orders={orders} prizes={prizes} friends={friends} />
        <SettingsMenu />
        <HelpMenu />
        {isSignedIn && <SignOutButton />}
        <FolkloreDisclaimer />
      </ScrollContent>
    </Screen>
  );
}
