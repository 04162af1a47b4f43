import type { ReactNode } from 'react';
import { ResultShareCard } from '@/components/games/share/ResultShareCard';
import type { Badge } from '@/types/badge';
import { BadgeArtwork } from './BadgeArtwork';

interface BadgeShareCardProps {
  badge: Badge;
}

export function BadgeShareCard({ badge }: BadgeShareCardProps): ReactNode {
  return (
    <ResultShareCard
      artwork={<BadgeArtwork badge={badge} className="h-full w-full" />}
      overline="I earned a badge"
      figure={badge.name}
      caption={badge.shareCaption}
    />
  );
}
