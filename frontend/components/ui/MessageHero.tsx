import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { HeroCard } from './HeroCard';
import { Text } from './Text';

interface MessageHeroProps {
  overline: string;
  message: string;
  className?: string;
}

/** A HeroCard with an overline and one sentence. */
export function MessageHero({ overline, message, className }: MessageHeroProps): ReactNode {
  return (
    <HeroCard className={clsx('gap-1', className)}>
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      <Text variant="row" color="onHero" className="pr-16">
        {message}
      </Text>
    </HeroCard>
  );
}
