import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Badge } from '@/types/badge';
import { BadgeTile } from './BadgeTile';

interface BadgeSectionProps {
  title: string;
  badges: Badge[];
}

export function BadgeSection({ title, badges }: BadgeSectionProps): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <Card className="flex-row flex-wrap px-1 py-2">
        {badges.map((badge) => (
          <BadgeTile key={badge.id} badge={badge} />
        ))}
      </Card>
    </>
  );
}
