import { useRouter } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import type { PrizeDraw } from '@/api/generated/endpoints';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { RulesRow } from './RulesRow';

interface QuizLinksProps {
  latestDraw: PrizeDraw | null;
}

export function QuizLinks({ latestDraw }: QuizLinksProps): ReactNode {
  const router = useRouter();
  return (
    <ListGroup>
      {latestDraw && (
        <ListRow
          icon={Trophy}
          title="Last week’s result"
          subtitle="The draw and the answers"
          trailing={latestDraw.prize && <Tag tone="success" label="You won" />}
          onPress={() => router.navigate('/games/quizzes/result')}
        />
      )}
      <RulesRow />
    </ListGroup>
  );
}
