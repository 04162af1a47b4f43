import { useRouter } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';

export function RulesRow(): ReactNode {
  const router = useRouter();
  return (
    <ListRow
      icon={ScrollText}
      title="Prize quiz rules"
      subtitle="Free to enter, with nothing to buy"
      onPress={() => router.navigate('/games/quizzes/rules')}
    />
  );
}
