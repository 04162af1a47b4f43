import type { ReactNode } from 'react';
import { LiveFeed } from '@/components/live/LiveFeed';
import { BasketButton } from '@/components/shop/BasketButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export default function LiveScreen(): ReactNode {
  return (
    <Screen>
      <TitleBar title="Live sales" actions={<BasketButton />} />
      <OfflineBanner detail="Times may have changed." className="mx-gutter mb-3" />
      <LiveFeed />
    </Screen>
  );
}
