import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrystalMotif } from './CrystalMotif';
import { HeroGradient } from './HeroGradient';

interface HeroCardProps {
  children: ReactNode;
  hasMotif?: boolean;
  className?: string;
}

/** The green feature card. Its text uses the `onHero`, `onHeroMuted` and `accent` colours. */
export function HeroCard({ children, hasMotif = true, className }: HeroCardProps): ReactNode {
  return (
    <View className={clsx('overflow-hidden rounded-hero p-5', className)}>
      <HeroGradient />
      {hasMotif && <CrystalMotif opacity={0.2} />}
      {children}
    </View>
  );
}
