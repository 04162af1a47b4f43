import type { ReactNode } from 'react';
import type { LiveSession } from '@/api/generated/endpoints';
import { useServerClock } from '@/hooks/useServerClock';
import { getSecondsUntilStart } from '@/utils/liveSessions';
import { CountdownHero } from './CountdownHero';
import { OnNowHero } from './OnNowHero';

interface SessionHeroProps {
  session: LiveSession;
}

export function SessionHero({ session }: SessionHeroProps): ReactNode {
  const hasStarted = useServerClock((nowMs) => getSecondsUntilStart(session, nowMs) === 0);
  const Hero = hasStarted || session.status === 'live' ? OnNowHero : CountdownHero;
  return <Hero session={session} />;
}
