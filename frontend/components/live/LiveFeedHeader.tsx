import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProductGridSkeleton } from '@/components/shop/list/ProductGridSkeleton';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { LiveOverview } from '@/hooks/useLiveOverview';
import { FeaturedSection } from './FeaturedSection';
import { LiveReservationCard } from './LiveReservationCard';
import { NoSessionHero } from './NoSessionHero';
import { SessionHero } from './SessionHero';
import { UpcomingSection } from './UpcomingSection';

interface LiveFeedHeaderProps {
  overview: LiveOverview;
}

/** Everything above the replay rows. */
export function LiveFeedHeader({ overview }: LiveFeedHeaderProps): ReactNode {
  const { sessions = [], lastSession, lastSessionError, liveBaskets, refreshOverview } = overview;
  const [nextSession, ...laterSessions] = sessions;
  const featuredPlaceholder = lastSessionError ? (
    <RetryNotice message="We couldn’t load the featured pieces." onRetry={refreshOverview} />
  ) : (
    <ProductGridSkeleton cardCount={2} />
  );

  return (
    <View className="gap-3 px-gutter">
      {nextSession ? <SessionHero session={nextSession} /> : <NoSessionHero />}
      {liveBaskets.map((basket) => (
        <LiveReservationCard key={basket.liveSessionId} basket={basket} />
      ))}
      {lastSession === undefined && featuredPlaceholder}
      {lastSession && <FeaturedSection session={lastSession} />}
      <UpcomingSection sessions={laterSessions} />
      <SectionHeader title="Replays" />
    </View>
  );
}
