import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useAppStore';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { DataCategoryList } from './DataCategoryList';
import { DeleteDataButton } from './DeleteDataButton';

const ERASED_CATEGORIES = [
  'Your backup and its photos',
  'Daily cards, answers and streak',
  'Quiz scores and friends',
  'Stock alerts and linked phones',
  'Your date of birth',
];
const RETAINED_CATEGORIES = [
  'Your account, orders, points and prizes',
  'The collection and wishlist on this phone',
];

export function AccountDataSection(): ReactNode {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const requireSignIn = useRequireSignIn();

  if (!isSignedIn) {
    return (
      <Card className="gap-3 p-3.5">
        <Text color="foregroundMuted">
          As a guest, your collection and daily cards stay on this phone. If you have an account,
          sign in to delete what we hold for it.
        </Text>
        <Button label="Sign in" variant="secondary" onPress={requireSignIn} />
      </Card>
    );
  }

  return (
    <Card className="gap-4 p-3.5">
      <DataCategoryList
        title="What we erase"
        categories={ERASED_CATEGORIES}
        icon={X}
        color="danger"
      />
      <DataCategoryList
        title="What stays"
        categories={RETAINED_CATEGORIES}
        icon={Check}
        color="success"
      />
      <DeleteDataButton />
    </Card>
  );
}
