import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUnseenBadges } from '@/store/games/badgeSlice';
import { formatList } from '@/utils/listFormatting';
import { BadgeArtwork } from './BadgeArtwork';

/** Leads to the celebration of new badges without interrupting the current screen. */
export function NewBadgeLink(): ReactNode {
  const router = useRouter();
  const badges = useAppSelector(selectUnseenBadges);
  const latestBadge = badges.at(-1);
  if (!latestBadge) return null;

  return (
    <Card>
      <ListRow
        leading={<BadgeArtwork badge={latestBadge} className="h-12 w-12" />}
        title={badges.length === 1 ? 'A new badge' : `${badges.length} new badges`}
        subtitle={formatList(badges.map(({ name }) => name))}
        onPress={() => router.navigate('/games/badges')}
      />
    </Card>
  );
}
