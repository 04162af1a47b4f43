import type { ReactNode } from 'react';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';

export default function ShopScreen(): ReactNode {
  return (
    <Screen hasMotif>
      <TitleBar title="Shop" />
      <OfflineBanner className="mx-gutter" />
    </Screen>
  );
}
