import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen hasMotif>
      <ScrollContent>
        <EmptyState
          icon={Compass}
          title="We can’t find that page"
          message="The link may be out of date."
        >
          <Button label="Go to the guide" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
