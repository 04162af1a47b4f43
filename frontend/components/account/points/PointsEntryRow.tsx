import { clsx } from 'clsx';
import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PointsEntry } from '@/api/generated/endpoints';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatFullDate } from '@/utils/dateFormatting';
import { formatPointsDelta } from '@/utils/points';

function getEntryIcon({ kind, pointsDelta }: PointsEntry): LucideIcon {
  if (kind === 'redemption') return ShoppingBag;
  if (kind === 'refund') return Undo2;
  return pointsDelta < 0 ? Minus : Sparkles;
}

interface PointsEntryRowProps {
  entry: PointsEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows of a virtualised list join into one card. */
export function PointsEntryRow({ entry, isFirst, isLast }: PointsEntryRowProps): ReactNode {
  const router = useRouter();
  const { orderId, pointsDelta } = entry;
  return (
    <View
      className={clsx(
        'border-x border-b border-border bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'mb-3 rounded-b-card',
      )}
    >
      <ListRow
        icon={getEntryIcon(entry)}
        title={entry.reason}
        subtitle={formatFullDate(new Date(entry.createdAt))}
        trailing={
          <Text
            variant="bodyStrong"
            color={pointsDelta > 0 ? 'success' : 'foreground'}
            hasTabularFigures
            // The margin equals a linked row's chevron, so the amounts form one column.
            className={clsx(orderId === null && 'mr-[30px]')}
          >
            {formatPointsDelta(pointsDelta)}
          </Text>
        }
        onPress={
          orderId === null
            ? undefined
            : () => router.navigate({ pathname: '/orders/[id]', params: { id: orderId } })
        }
      />
    </View>
  );
}
