import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { BrowseShopButton } from '@/components/shop/BrowseShopButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { selectIsSignedIn } from '@/store/account/sessionSlice';

export function UnavailableProductState(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const requireSignIn = useRequireSignIn();
  return (
    <EmptyState
      icon={PackageOpen}
      title="This piece isn’t available"
      message={
        isSignedIn
          ? 'It may have found a home already. There are plenty more to see.'
          : 'It may have found a home, or be in early access for signed-in customers.'
      }
    >
      <BrowseShopButton />
      {!isSignedIn && <Button label="Sign in" variant="secondary" onPress={requireSignIn} />}
    </EmptyState>
  );
}
