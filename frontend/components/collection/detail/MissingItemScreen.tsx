import { useRouter } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';

export function MissingItemScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen>
      <NavigationBar title="Collection" />
      <ScrollContent>
        <EmptyState
          icon={SearchX}
          title="That piece isn’t here"
          message="It may have been deleted, or not restored to this phone yet."
        >
          <Button label="Go to my collection" onPress={() => router.dismissTo('/collection')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
